export const OWN_BADGE = { label: 'Yours', tone: 'blue', icon: 'barn' };
