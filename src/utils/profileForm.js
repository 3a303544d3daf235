import difference from 'lodash/difference';
import contract from '../api/contract.json';
import { createRequiredRule, createRule, createTextRule, createZipRule } from './fieldRules';
import { parsePhone } from './parsers';

const LIMITS = contract.ProfileChanges;

export const PROFILE_RULES = {
  roles: createRequiredRule('Choose one or both'),
  pseudonym: createTextRule({ ...LIMITS.pseudonym, required: 'Choose a name for others to see' }),
  realName: createTextRule({ ...LIMITS.realName, required: 'Enter your name' }),
  company: createTextRule({ ...LIMITS.company, required: 'Enter your farm or company' }),
  homeZip: createZipRule(),
  phone: createRule(parsePhone),
};

export const PROFILE_ERROR_FIELDS = { pseudonym_taken: 'pseudonym', zip_not_found: 'homeZip' };

const DROPPED_ROLE_CONSEQUENCES = {
  producer: "Your Wanted posts will be hidden, and you won't be able to search for space.",
  owner: "Your barns will be hidden, and you won't see Wanted posts.",
};

const REVERIFICATION_CONSEQUENCE =
  "A moderator must check your new name or company. Until then your listings aren't shown, and you can't post or chat.";

export function getProfileFormValues(profile) {
  return {
    roles: profile?.roles ?? [],
    pseudonym: profile?.pseudonym ?? '',
    realName: profile?.realName ?? '',
    company: profile?.company ?? '',
    homeZip: profile?.homeZip ?? '',
    phone: profile?.phone ?? '',
  };
}

/** What the member must confirm before `values` replace `profile`. Empty for a harmless edit. */
export function getProfileChangeConsequences(profile, values) {
  const consequences = difference(profile.roles, values.roles).map(
    (role) => DROPPED_ROLE_CONSEQUENCES[role],
  );
  const isIdentityChanged =
    values.realName !== profile.realName || values.company !== profile.company;
  if (isIdentityChanged && profile.verification === 'verified') {
    consequences.unshift(REVERIFICATION_CONSEQUENCE);
  }
  return consequences;
}
