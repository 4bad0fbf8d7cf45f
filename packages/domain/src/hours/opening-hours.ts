import { z } from 'zod';

const TIME = /^([01]\d|2[0-3]):[0-5]\d$/;
const TIME_OR_MIDNIGHT = /^(([01]\d|2[0-3]):[0-5]\d|24:00)$/;

export const MAX_RANGES_PER_DAY = 6;
export const MAX_SPECIAL_DAYS = 120;

/** A close at or before the opening time falls on the next day. */
export const timeRangeSchema = z
  .object({
    open: z.string().regex(TIME, 'Write the opening time as HH:mm'),
    close: z.string().regex(TIME_OR_MIDNIGHT, 'Write the closing time as HH:mm'),
  })
  .refine(({ open, close }) => open !== close || open === '00:00', 'Opening and closing times are the same');

export const weeklyRangeSchema = timeRangeSchema.safeExtend({ weekday: z.int().min(0).max(6) });

/** Replaces the ranges that open on its date. No ranges means closed. */
export const specialDaySchema = z.object({
  date: z.iso.date(),
  ranges: z.array(timeRangeSchema).max(MAX_RANGES_PER_DAY),
});

export const openingHoursSchema = z.object({
  /** Weekday 0 is Sunday. An empty list means that the hours are unknown. */
  hours: z.array(weeklyRangeSchema).max(7 * MAX_RANGES_PER_DAY),
  is24h: z.boolean(),
  closedOnHolidays: z.boolean(),
  specialHours: z
    .array(specialDaySchema)
    .max(MAX_SPECIAL_DAYS)
    .refine((days) => new Set(days.map(({ date }) => date)).size === days.length, 'A date is listed twice'),
});

export type TimeRange = z.infer<typeof timeRangeSchema>;
export type WeeklyRange = z.infer<typeof weeklyRangeSchema>;
export type SpecialDay = z.infer<typeof specialDaySchema>;
export type OpeningHours = z.infer<typeof openingHoursSchema>;
