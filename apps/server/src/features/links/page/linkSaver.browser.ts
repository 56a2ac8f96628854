import { serveStreamedDownloads } from '@stowgate/shared/streamedDownload';

serveStreamedDownloads();
