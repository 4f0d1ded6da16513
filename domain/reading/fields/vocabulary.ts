const FIELD_NAMES =
  'date|from|to|cc|fax|phone|t[ée]l|attn|pages?|r[ée]f|r[ée]f[ée]rences?|subject|objet|re';

const OWNER = '(?:y?our|[nv]os|[nv]otre)';

/** The space before a common label in the middle of a line. */
export const INLINE_LABEL_PATTERN = new RegExp(
  `(?<!\\b${OWNER}) (?=(?:${OWNER} |[nv]/)?(?:${FIELD_NAMES})\\.? ?:)`,
  'gi',
);

/** A line that starts with any short label, or holds only a common one. */
export const LABEL_PATTERN = new RegExp(
  `^(?:[^\\s:\\d]+ ){0,2}[^\\s:\\d]+ ?:|^(?:${FIELD_NAMES})\\W*$`,
  'i',
);

export const SALUTATION_PATTERN =
  /^(?:dear|to whom|sirs?|madam|gentlemen|hello|madame|monsieur|mesdames|messieurs|ma[îi]tre|ch[èe]re?s?|bonjour)(?:[\s,:]|$)/i;

export const DOCUMENT_TYPE_PATTERN =
  /\b(?:agenda|agreement|announcement|application|approval|authori[sz]ation|certificate|circular|complaint|confirmation|contract|decision|estimate|form|invitation|invoice|minutes|notice|notification|order|proposal|quotation|receipt|reminder|report|request|sheet|statement|summary|attestation|avis|bon de|certificat|circulaire|compte rendu|contrat|convocation|décision|demande|devis|facture|formulaire|note de|ordre|proc[èe]s-verbal|rapport)\b/i;

export const ORGANISATION_PATTERN =
  /\b(?:ltd|limited|inc|llc|llp|plc|gmbh|sarl|sas|company|corporation|ministry|council|university|bank|agency|authority|association|institute|hospital|minist[èe]re|mairie|pr[ée]fecture|universit[ée]|banque|agence|soci[ée]t[ée]|cabinet|institut)(?![a-zà-ÿ])/i;

/** Headings that name the medium and say nothing of the sender or the subject. */
export const STATIONERY_PATTERN =
  /\b(?:fax|facsimile|telecopy|t[ée]l[ée]copie|memo|memorandum|confidential|confidentiel|page ?\d+|p\. ?\d+)\b|\d:\d\d/i;

export const CONTACT_DETAILS_PATTERN =
  /@|www\.|\b(?:t[ée]l|phone|cedex|p\.? ?o\.? box)\b|\d.*\b(?:street|road|avenue|rue|boulevard)\b|^\d{5} /i;
