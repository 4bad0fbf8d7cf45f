import { z } from 'zod';

import { instantSchema } from '../instant-schema';
import { textSchema } from '../text-schema';

export const MESSAGE_KINDS = ['news', 'product', 'event'] as const;

export const MESSAGE_LIMITS = { title: 120, body: 10_000 } as const;

const messageFields = z.object({
  kind: z.enum(MESSAGE_KINDS),
  titleTh: textSchema(MESSAGE_LIMITS.title),
  titleEn: textSchema(MESSAGE_LIMITS.title),
  bodyTh: textSchema(MESSAGE_LIMITS.body),
  bodyEn: textSchema(MESSAGE_LIMITS.body),
  /** Owners do not see the message before this. */
  publishedAt: instantSchema,
});

/** What an import or an admin says in a message. */
export const messageFactsSchema = messageFields
  .refine(({ titleTh, titleEn }) => titleTh || titleEn, {
    path: ['titleTh'],
    error: 'Give a title in Thai or English',
  })
  .refine(({ bodyTh, bodyEn }) => bodyTh || bodyEn, {
    path: ['bodyTh'],
    error: 'Give a text in Thai or English',
  });

export const messageSchema = messageFields.extend({
  id: z.uuid(),
  read: z.boolean(),
  /** A fictional message from the sample content. */
  sample: z.boolean(),
});

const headlineSchema = messageSchema.omit({ bodyTh: true, bodyEn: true });

export const unreadSchema = z.object({ unread: z.int() });

export const inboxPageSchema = unreadSchema.extend({
  items: z.array(headlineSchema),
  /** Null on the last page. */
  nextCursor: z.string().nullable(),
});

export type MessageFacts = z.infer<typeof messageFactsSchema>;
export type Message = z.infer<typeof messageSchema>;
export type Headline = z.infer<typeof headlineSchema>;
export type InboxPage = z.infer<typeof inboxPageSchema>;
