import { useMemo } from 'react';
import { useApi } from '../context/ApiContext';
import { useAdapters } from '../services/AdaptersContext';
import {
  createFileServices,
  type FileServices,
} from '../usecases/files/FileServices';

export function useFileServices(): FileServices {
  const adapters = useAdapters();
  const api = useApi();
  return useMemo(() => createFileServices(adapters, api), [adapters, api]);
}
