export const TEST_LOGINS = [
  {
    key: 'producer',
    label: 'Producer',
    description: 'Has Wanted posts, chats and a saved search',
    profile: { pseudonym: 'Skunk River', phone: '515-555-0101', roles: ['producer'] },
  },
  {
    key: 'owner',
    label: 'Owner',
    description: 'Has four barns near Webster City',
    profile: {
      pseudonym: 'Prairie Ridge',
      phone: '515-555-0102',
      roles: ['owner'],
      homeZip: '50595',
    },
  },
  {
    key: 'both',
    label: 'Both roles',
    description: 'Produces pigs and owns a barn',
    profile: { pseudonym: 'Cedar Flats', roles: ['producer', 'owner'] },
  },
  {
    key: 'pending',
    label: 'Pending',
    description: 'Waits for a moderator',
    profile: { pseudonym: 'Long Acre', roles: ['producer', 'owner'] },
    verification: 'pending',
  },
  {
    key: 'moderator',
    label: 'Moderator',
    description: 'Can open the review queue',
    profile: { pseudonym: 'Gate Keeper', roles: ['producer', 'owner'] },
    isModerator: true,
  },
].map((login) => ({
  ...login,
  email: `${login.key}@example.com`,
  profile: {
    realName: `Sample ${login.key === 'both' ? 'Grower' : login.label}`,
    company: 'Example Farms LLC',
    homeZip: '50010',
    ...login.profile,
  },
}));
