export const PHONE_TIME_ZONE = 'America/New_York';

/** Every scenario starts at this time, and its clock then runs at normal speed. */
export const START_TIME = Date.parse('2027-01-08T15:42:00-05:00');
