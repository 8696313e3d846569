import { useMutation } from '@tanstack/react-query';

import { useServices } from '../../context/ServicesContext';

const DOWNLOAD_TIMEOUT_MS = 120_000;
const MIME_TYPES = {
  csv: 'text/csv',
  xlsx: 'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet',
};

/** A mutation that downloads the spreadsheet at `path` in `params.format` and opens the share sheet for it. */
export function useFileExport() {
  const { api, adapters } = useServices();
  return useMutation({
    mutationFn: async ({ path, params, fileStem = path.split('/').at(-1) }) => {
      const content = await api.get(path, {
        params,
        responseType: 'arraybuffer',
        timeout: DOWNLOAD_TIMEOUT_MS,
      });
      await adapters.sharing.shareFile({
        fileName: `${fileStem}.${params.format}`,
        mimeType: MIME_TYPES[params.format],
        content,
      });
    },
  });
}
