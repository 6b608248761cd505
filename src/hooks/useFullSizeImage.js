import { useEffect, useState } from 'react';
import { useSelector } from 'react-redux';
import { buildFullSizeImageQuery } from '../services/queries/images.js';
import { selectIsOnline } from '../store/slices/connection.js';
import { useCurrentProject } from './useCurrentProject.js';
import { useServices } from './useServices.js';

/**
 * Returns `{ status, dataUrl, retry }`; `status` is `loading`, `offline`, `error` or `ready`.
 * It bypasses useLiveQuery, since a few full-size images would evict the whole offline cache.
 */
export function useFullSizeImage(imageId) {
  const { database } = useServices();
  const projectId = useCurrentProject().id;
  const isOnline = useSelector(selectIsOnline);
  const [download, setDownload] = useState(null);
  const isSettled = download?.imageId === imageId;

  useEffect(() => {
    if (isSettled || !isOnline) return undefined;
    let isCurrent = true;
    database
      .fetchDocuments(buildFullSizeImageQuery(projectId, imageId))
      .catch(() => [])
      .then(([image]) => {
        if (isCurrent) setDownload({ imageId, dataUrl: image?.dataUrl });
      });
    return () => {
      isCurrent = false;
    };
  }, [database, imageId, isOnline, isSettled, projectId]);

  if (!isSettled) return { status: isOnline ? 'loading' : 'offline' };
  if (!download.dataUrl) return { status: 'error', retry: () => setDownload(null) };
  return { status: 'ready', dataUrl: download.dataUrl };
}
