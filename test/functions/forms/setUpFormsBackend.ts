import { randomUUID } from 'node:crypto';
import {
  buildPurchaseInput,
  createFormsClient,
} from '../../../dev/forms/createFormsClient';
import { drawQuote } from '../../../dev/forms/drawQuote';
import { PURCHASE_DEFINITION } from '../../../dev/forms/templateDefinitions';
import { setDeputyContract } from '../../../domain/approvals/contracts';
import { setUpBackend } from '../../support/setUpBackend';

/** The standard organisation, in which Legal fulfils purchases and `secondProcessor` is deputy of `manager`. */
export async function setUpFormsBackend() {
  const { backend, users, units } = await setUpBackend();
  const forms = createFormsClient(backend);
  const quote = await drawQuote();
  const template = await forms.saveTemplate(users.admin, {
    ...PURCHASE_DEFINITION,
    fulfillingUnitId: units.legal.id,
  });
  await backend.call(users.manager, setDeputyContract, {
    deputy: {
      userId: users.secondProcessor.id,
      startDate: '2020-01-01',
      endDate: '2099-01-01',
    },
  });

  async function submitPurchase(
    unitPrice = '40',
    requester = users.employee,
  ): Promise<string> {
    return (
      await forms.submitForm(requester, template, buildPurchaseInput(unitPrice))
    ).id;
  }

  async function putDraftWithFile() {
    const fileKey = randomUUID();
    const draft = await forms.putDraft(
      users.employee,
      template,
      buildPurchaseInput('40', [fileKey]),
    );
    await forms.attachFile(users.employee, draft.id, fileKey, quote);
    const [attachment] = (await forms.getForm(draft.id)).files;
    if (!attachment) {
      throw new Error(`No attachment was stored for formId=${draft.id}`);
    }
    return { draft, attachment };
  }

  return {
    backend,
    users,
    units,
    forms,
    template,
    quote,
    submitPurchase,
    putDraftWithFile,
  };
}
