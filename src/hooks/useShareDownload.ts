import { useMutation } from '@tanstack/react-query';
import type { z } from 'zod';
import type { Contract } from '../../domain/common/contract';
import type { DownloadLink } from '../../domain/files/contracts';
import type { CallOptions } from '../api/Api';
import { TRANSFER_TIMEOUT_MS } from '../api/timeouts';
import { shareDownload } from '../usecases/files/shareFile';
import { useFileServices } from './useFileServices';

interface ShareDownloadOptions extends CallOptions {
  onError?(error: Error): void;
}

/** A mutation that calls `contract` for a link, downloads the file and opens the share sheet. */
export function useShareDownload<Schema extends z.ZodType>(
  contract: Contract<Schema, DownloadLink>,
  { timeoutMs = TRANSFER_TIMEOUT_MS, onError }: ShareDownloadOptions = {},
) {
  const services = useFileServices();
  return useMutation({
    async mutationFn(input: z.input<Schema>) {
      const link = await services.api.call(contract, input, { timeoutMs });
      await shareDownload(services, link);
    },
    onError,
  });
}
