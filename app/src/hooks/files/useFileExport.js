import { useMutation } from '@tanstack/react-query';

import { useServices } from '../../context/ServicesContext';

const DOWNLOAD_TIMEOUT_MS = 120_000;
const MIME_TYPES = {
  csv: 'text/csv',
  xlsx: 'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet',
};

/** `exportFile({ path, params, fileStem })` downloads a spreadsheet in `params.format` and opens the share sheet. */
export function useFileExport() {
  const { api, adapters } = useServices();
  const { mutate, isPending, variables } = useMutation({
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
  return { exportFile: mutate, pendingFormat: isPending ? variables.params.format : null };
}
