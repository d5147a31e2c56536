import { z } from 'zod';

/** Carries the app's native build number. The socket's handshake carries it as `auth.build`. */
export const APP_BUILD_HEADER = 'x-app-build';

/** The `details` of an `update_required` error. Every released app reads them: only add fields. */
export const updateRequirement = z.object({
  minimumBuild: z.int(),
  androidUrl: z.string().nullable(),
  iosUrl: z.string().nullable(),
  operatorContact: z.string(),
});
export type UpdateRequirement = z.infer<typeof updateRequirement>;
