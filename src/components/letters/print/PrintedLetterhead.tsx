import { View } from 'react-native';
import type { Letterhead } from '../../../../domain/organisation/Site';
import { PrintedText } from './PrintedText';
import { usePrintScale } from './printStyles';

interface LetterheadProps {
  letterhead: Letterhead | null;
}

export function PrintedHeading({ letterhead }: LetterheadProps) {
  const { styles } = usePrintScale();
  if (!letterhead) {
    return null;
  }
  const addressLine = letterhead.address.trim().replace(/\s*\n\s*/g, ' · ');
  return (
    <View>
      <PrintedText variant="title" text={letterhead.organisationName} />
      {[addressLine, letterhead.contactLine]
        .filter(Boolean)
        .map((line, index) => (
          <PrintedText key={index} variant="small" text={line} />
        ))}
      <View style={styles.headingRule} />
    </View>
  );
}

export function PrintedFooter({
  letterhead,
  pageLabel,
}: LetterheadProps & { pageLabel?: string }) {
  const { styles } = usePrintScale();
  return (
    <View style={styles.footer}>
      {[letterhead?.footer, pageLabel].map((line, index) =>
        line ? (
          <PrintedText key={index} variant="small" align="center" text={line} />
        ) : null,
      )}
    </View>
  );
}

export function formatPageLabel(
  title: string,
  pageNumber: number,
  pageCount: number,
): string {
  return `${title} · ${pageNumber}/${pageCount}`;
}
