import { z } from 'zod/v3';

// targets/widget/WidgetSnapshot.swift decodes the same fields.

const widgetIconSchema = z.enum(['billing', 'verification', 'rejected', 'budget', 'lock', 'link', 'refresh']);

const widgetItemSchema = z.object({ icon: widgetIconSchema, title: z.string(), detail: z.string(), url: z.string() });

const widgetFiguresSchema = z.object({
  accountId: z.string(),
  accountName: z.string(),
  /** The account's next midnight. */
  expiresAtMs: z.number(),
  spendLabel: z.string(),
  /** Names the date, for Android, which cannot redraw a widget at `expiresAtMs`. */
  datedSpendLabel: z.string(),
  spendText: z.string(),
  badgeText: z.string().nullable(),
  needsYouCountText: z.string(),
  needsYouText: z.string(),
  /** Replaces `items` when it is empty. */
  emptyText: z.string(),
  items: z.array(widgetItemSchema),
  inlineText: z.string(),
  updatedText: z.string(),
  homeUrl: z.string(),
  needsYouUrl: z.string(),
});

export const widgetSnapshotSchema = z.object({
  figures: widgetFiguresSchema.nullable(),
  /** Shown when `figures` is null or has expired. */
  message: widgetItemSchema,
});

export type WidgetIcon = z.infer<typeof widgetIconSchema>;
export type WidgetItem = z.infer<typeof widgetItemSchema>;
export type WidgetFigures = z.infer<typeof widgetFiguresSchema>;
export type WidgetSnapshot = z.infer<typeof widgetSnapshotSchema>;

export const APP_URL = 'pacelight:///';

/** What the widgets show while no snapshot is stored. */
export const NOT_CONNECTED_SNAPSHOT: WidgetSnapshot = {
  figures: null,
  message: { icon: 'link', title: 'Not connected', detail: 'Tap to connect', url: APP_URL },
};

export function getUnexpiredFigures({ figures }: WidgetSnapshot, nowMs: number): WidgetFigures | null {
  return figures && nowMs < figures.expiresAtMs ? figures : null;
}
