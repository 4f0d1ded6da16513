import { useState } from 'react';
import type { StagedUpload } from '../../domain/files/StagedUpload';
import type { LocalFile } from '../services/LocalFile';
import { submitWithUploads } from '../usecases/files/submitWithUploads';
import { useFileServices } from './useFileServices';

/** Returns `submitWithUploads`, which remembers finished uploads while the component is mounted. */
export function useSubmitWithUploads() {
  const services = useFileServices();
  const [uploadsByUri] = useState(() => new Map<string, StagedUpload>());
  return <Result>(
    files: readonly LocalFile[],
    submit: (uploads: StagedUpload[]) => Promise<Result>,
  ) => submitWithUploads(services, uploadsByUri, files, submit);
}
