import { fireEvent, screen } from '@testing-library/react-native';

export async function pressButton(user, name) {
  await user.press(await screen.findByRole('button', { name }));
}

/** Opens a date picker with the button `buttonName`, and confirms `date`. */
export async function chooseDate(user, buttonName, date) {
  await pressButton(user, buttonName);
  fireEvent.changeText(screen.getByLabelText('Date picker'), date);
}

export async function fillFields(user, textsByLabel) {
  for (const [label, text] of Object.entries(textsByLabel)) {
    await user.paste(await screen.findByLabelText(label), text);
  }
}
