import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { v4 as createUuid } from 'uuid';
import { MAX_ATTACHMENT_COUNT } from '../../../../domain/files/StagedUpload';
import { listFileKeys, toFileKeys } from '../../../../domain/forms/FormInput';
import { listFieldFiles } from '../../../../domain/forms/listFieldFiles';
import {
  useFieldInput,
  type FieldInputProps,
} from '../../../components/forms/fields/useFieldInput';
import { Notice } from '../../../components/ui';
import type { LocalFile } from '../../../services/LocalFile';
import { AttachmentField } from '../../files/AttachmentField';
import { AttachmentGallery } from '../../files/AttachmentGallery';
import { useDraftFiles } from './DraftFilesProvider';

function listKeys(files: { fileKey: string }[]): string[] {
  return files.map(file => file.fileKey);
}

export function AttachmentInput(props: FieldInputProps) {
  const { t } = useTranslation(['forms', 'common']);
  const { value, onChange, fieldProps } = useFieldInput(props);
  const { attachments, localFiles, addFiles } = useDraftFiles();
  const formFileCount = useWatch({
    control: props.control,
    name: 'values',
    compute: values => listFileKeys(values).length,
  });

  const fileKeys = toFileKeys(value);
  const omitKeys = (keys: string[]) =>
    fileKeys.filter(key => !keys.includes(key));
  const storedFiles = listFieldFiles(fileKeys, attachments);
  const unsentFiles = listFieldFiles(
    omitKeys(listKeys(storedFiles)),
    localFiles,
  );
  const absentKeys = omitKeys(listKeys([...storedFiles, ...unsentFiles]));

  function changeUnsentFiles(files: LocalFile[]): void {
    const removedFiles = unsentFiles.filter(({ uri }) =>
      files.every(file => file.uri !== uri),
    );
    const addedFiles = files
      .filter(({ uri }) => unsentFiles.every(file => file.uri !== uri))
      .map(file => ({ ...file, fileKey: createUuid() }));
    addFiles(addedFiles);
    onChange([...omitKeys(listKeys(removedFiles)), ...listKeys(addedFiles)]);
  }

  function removeStoredFile(fileId: string): void {
    onChange(omitKeys(listKeys(storedFiles.filter(({ id }) => id === fileId))));
  }

  return (
    <AttachmentField
      {...fieldProps}
      files={unsentFiles}
      maxCount={MAX_ATTACHMENT_COUNT - formFileCount + unsentFiles.length}
      onChange={changeUnsentFiles}
    >
      <AttachmentGallery
        files={storedFiles}
        isRestricted={false}
        onRemove={removeStoredFile}
      />
      {absentKeys.length > 0 && (
        <Notice
          icon="cloud-outline"
          message={t('editor.absentFiles', { count: absentKeys.length })}
          action={{
            label: t('common:actions.remove'),
            onPress: () => onChange(omitKeys(absentKeys)),
          }}
        />
      )}
    </AttachmentField>
  );
}
