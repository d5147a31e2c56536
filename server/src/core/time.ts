export const secondsAfter = (moment: Date, seconds: number): Date =>
  new Date(moment.getTime() + seconds * 1000);

export const minutesAfter = (moment: Date, minutes: number): Date =>
  secondsAfter(moment, minutes * 60);

export const daysAfter = (moment: Date, days: number): Date => minutesAfter(moment, days * 1440);
