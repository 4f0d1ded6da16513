import { Overlay, Screen } from '../../components/ui';
import { FileSetViewer, type FileSetViewerProps } from './FileSetViewer';

/** The full-screen viewer, open while a file is selected. It is a modal so that it also opens from a sheet or a form. */
export function ViewerModal(props: FileSetViewerProps) {
  const { files, selectedId, onSelect } = props;
  const file = files.find(({ id }) => id === selectedId);
  if (!file) {
    return null;
  }
  const closeViewer = () => onSelect(null);
  return (
    <Overlay visible title={file.fileName} onClose={closeViewer}>
      <Screen title={file.fileName} scroll={false} onBack={closeViewer}>
        <FileSetViewer {...props} />
      </Screen>
    </Overlay>
  );
}
