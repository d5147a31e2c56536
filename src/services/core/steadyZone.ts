// Mexico changed its clock rules in 2022. A phone with no update since still applies the old ones,
// and is an hour off all summer. Each zone here has kept today's rules for far longer.
const SAME_CLOCK: Record<string, string> = {
  'America/Mexico_City': 'America/Regina',
  'America/Merida': 'America/Regina',
  'America/Monterrey': 'America/Regina',
  'America/Bahia_Banderas': 'America/Regina',
  'America/Chihuahua': 'America/Regina',
  'America/Mazatlan': 'America/Hermosillo',
  'America/Ojinaga': 'America/Chicago',
  'America/Ciudad_Juarez': 'America/Denver',
};

/** A time zone with the same clock as the given one, which old phones get right too. */
export const steadyZone = (timeZone: string): string => SAME_CLOCK[timeZone] ?? timeZone;
