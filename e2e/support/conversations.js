const { randomUUID } = require('node:crypto');

const { io } = require('socket.io-client');

const { getFutureDate } = require('./controls');

/** A producer, and an owner with a 2,400-head finisher near ZIP 50010. */
async function createTradingPair(createMember) {
  const owner = await createMember({
    roles: ['owner'],
    pseudonym: 'Willow Creek',
    realName: 'Sample Landlord',
    phone: '515-555-0142',
  });
  const producer = await createMember({ pseudonym: 'Otter Bend', realName: 'Sample Feeder' });
  const facility = await owner.api.post('/facilities', {
    label: 'Home north',
    zip: '50010',
    capacityHead: 2400,
    availableFrom: getFutureDate(1),
    barnType: 'finisher',
  });

  return { owner, producer, facility };
}

/** A trading pair with the producer's thread on the barn, whose route is `threadUrl`. */
async function createThread(createMember) {
  const pair = await createTradingPair(createMember);
  const conversation = await pair.producer.api.post('/conversations', {
    listingType: 'facility',
    listingId: pair.facility.id,
    shareIdentity: true,
  });

  return { ...pair, conversation, threadUrl: `/conversations/${conversation.id}` };
}

/** Sends `texts` in order over a socket of `member`, without a browser. */
async function postMessages(serverUrl, member, conversationId, texts) {
  const auth = { token: member.tokens.accessToken };
  const socket = io(serverUrl, { transports: ['websocket'], auth });
  for (const text of texts) {
    await socket.emitWithAck('message:send', { conversationId, clientId: randomUUID(), text });
  }
  socket.close();
}

/** The stored text messages of the thread's newest page, oldest first. */
async function listMessageTexts(member, threadUrl) {
  const { items } = await member.api.get(`${threadUrl}/messages`);
  return items
    .filter(({ kind }) => kind === 'text')
    .map(({ text }) => text)
    .reverse();
}

function getHistory(page) {
  return page.getByRole('log', { name: 'Messages' });
}

async function sendMessage(page, text) {
  await page.getByRole('textbox', { name: 'Message' }).fill(text);
  await page.getByRole('button', { name: 'Send', exact: true }).click();
}

/** Chooses the deal action named `label`, and confirms it. */
async function changeDeal(page, label) {
  await page.getByRole('button', { name: 'Update deal' }).click();
  await page.getByRole('dialog').getByRole('button', { name: label }).click();
  await page.getByRole('alertdialog').getByRole('button', { name: label }).click();
}

module.exports = {
  changeDeal,
  createThread,
  createTradingPair,
  getHistory,
  listMessageTexts,
  postMessages,
  sendMessage,
};
