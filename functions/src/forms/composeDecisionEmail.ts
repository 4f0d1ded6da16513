import type { Language } from '../../../domain/common/Preferences';
import type { SubmittedForm } from '../../../domain/forms/FormRequest';
import { hasRole, type User } from '../../../domain/organisation/User';
import { createTranslator } from '../runtime/createTranslator';

const translate = createTranslator({
  en: {
    approvedSubject: 'Approved: {{templateName}} {{reference}}',
    rejectedSubject: 'Rejected: {{templateName}} {{reference}}',
    greeting: 'Hello {{name}},',
    introduction:
      'Your request {{reference}} ({{templateName}}) has been decided.',
    approved: 'Approved by {{name}}',
    rejected: 'Rejected by {{name}}',
    onBehalfOf: '{{name}} on behalf of {{principal}}',
    approvedHint: 'Open My Forms in Chancery to print it or share it as a PDF.',
    rejectedHint: 'Open My Forms in Chancery to copy it to a new draft.',
    deputyHint:
      'There you can also name a deputy for the days that you are away.',
  },
  fr: {
    approvedSubject: 'Demande approuvée : {{templateName}} {{reference}}',
    rejectedSubject: 'Demande refusée : {{templateName}} {{reference}}',
    greeting: 'Bonjour {{name}},',
    introduction:
      'Votre demande {{reference}} ({{templateName}}) a reçu une décision.',
    approved: 'Approuvée par {{name}}',
    rejected: 'Refusée par {{name}}',
    onBehalfOf: '{{name}} pour le compte de {{principal}}',
    approvedHint:
      'Ouvrez vos demandes dans Chancery pour l’imprimer ou la partager en PDF.',
    rejectedHint:
      'Ouvrez vos demandes dans Chancery pour la copier dans un nouveau brouillon.',
    deputyHint: 'Vous pouvez aussi y désigner un suppléant pour votre absence.',
  },
});

function listDecisionParagraphs(
  { approval }: SubmittedForm,
  language: Language,
): string[] {
  return approval.steps
    .flatMap(step => step.decision ?? [])
    .map(({ outcome, userName, onBehalfOfName, comment }) => {
      const name = onBehalfOfName
        ? translate(language, 'onBehalfOf', {
            name: userName,
            principal: onBehalfOfName,
          })
        : userName;
      return [translate(language, outcome, { name }), comment]
        .filter(Boolean)
        .join('\n');
    });
}

/** `form` must be approved or rejected. */
export function composeDecisionEmail(
  form: SubmittedForm,
  requester: User,
  language: Language,
): { subject: string; text: string } {
  const outcome = form.status === 'approved' ? 'approved' : 'rejected';
  const names = { reference: form.reference, templateName: form.templateName };
  const offersDeputy =
    outcome === 'approved' && form.leave && hasRole(requester, 'manager');
  const paragraphs = [
    translate(language, 'greeting', { name: requester.displayName }),
    translate(language, 'introduction', names),
    ...listDecisionParagraphs(form, language),
    translate(language, `${outcome}Hint`),
    ...(offersDeputy ? [translate(language, 'deputyHint')] : []),
  ];
  return {
    subject: translate(language, `${outcome}Subject`, names),
    text: paragraphs.join('\n\n'),
  };
}
