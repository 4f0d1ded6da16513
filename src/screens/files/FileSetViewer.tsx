import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { FilterPill } from '../../components/ui';
import type { ViewableFile } from '../../hooks/useViewableFiles';
import { createThemedStyles } from '../../theme/createThemedStyles';
import { PageViewer } from './PageViewer';

export interface FileSetViewerProps {
  files: readonly ViewableFile[];
  selectedId: string | null;
  onSelect(fileId: string | null): void;
}

/** Shows the selected file, or else the first, below a switcher between the files. */
export function FileSetViewer({
  files,
  selectedId,
  onSelect,
}: FileSetViewerProps) {
  const { t } = useTranslation('files');
  const styles = useStyles();
  const selectedFile = files.find(file => file.id === selectedId) ?? files[0];
  return (
    <View style={styles.viewer}>
      {files.length > 1 && (
        <View role="radiogroup" aria-label={t('viewer.files')}>
          <ScrollView horizontal contentContainerStyle={styles.switcher}>
            {files.map(file => (
              <FilterPill
                key={file.id}
                role="radio"
                label={file.fileName}
                selected={file === selectedFile}
                onPress={() => onSelect(file.id)}
              />
            ))}
          </ScrollView>
        </View>
      )}
      {selectedFile && <PageViewer key={selectedFile.id} file={selectedFile} />}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, spacing }) => ({
  viewer: { flex: 1, backgroundColor: colors.page },
  switcher: {
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
  },
}));
