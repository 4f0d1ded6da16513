import { indexMailChange } from '../../../domain/search/SearchEntry';
import { listMailAttachments } from '../mail/mailAttachments';
import { updateMailItem } from '../mail/mailStore';
import { createWorkContext, type Services } from '../runtime/Services';

/** Makes the committed `ocrText` of an item's attachments searchable. The item's version stays. */
export async function indexMailItem(
  services: Services,
  mailId: string,
): Promise<void> {
  await updateMailItem(
    createWorkContext(services),
    mailId,
    async ({ item }, context) => [
      indexMailChange(
        { before: item, after: item, events: [] },
        await listMailAttachments(context, item),
      ),
    ],
  );
}
