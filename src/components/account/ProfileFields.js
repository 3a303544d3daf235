import { getOptions } from '../../utils/labels';
import Banner from '../Banner';
import ChipField from '../forms/ChipField';
import TextField from '../forms/TextField';
import ZipField from '../forms/ZipField';

/** The fields of onboarding, resubmission and profile editing. */
export default function ProfileFields({ form }) {
  return (
    <>
      <ChipField
        multiple
        form={form}
        name="roles"
        label="I'm a"
        options={getOptions('Role')}
        hint="Producers look for space and owners list it. You can be both."
      />
      <TextField
        form={form}
        name="pseudonym"
        label="Pseudonym"
        placeholder="Like Prairie Ridge"
        hint="The only name other members see. Don't use your own or your farm's."
        autoCapitalize="words"
        autoComplete="off"
        autoCorrect={false}
      />
      <Banner
        tone="green"
        icon="shield-lock-outline"
        message="The rest is private. A moderator checks it, and a member sees your name, company and phone only when you share them in a chat."
      />
      <TextField
        form={form}
        name="realName"
        label="Real name"
        autoCapitalize="words"
        autoComplete="name"
        autoCorrect={false}
      />
      <TextField
        form={form}
        name="company"
        label="Farm or company"
        autoCapitalize="words"
        textContentType="organizationName"
        autoCorrect={false}
      />
      <ZipField form={form} name="homeZip" label="Home ZIP" hint="Searches start from here." />
      <TextField
        optional
        form={form}
        name="phone"
        label="Phone"
        inputMode="tel"
        autoComplete="tel"
      />
    </>
  );
}
