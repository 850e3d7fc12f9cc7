import dayjs from 'dayjs';

import type {DataExport, DataExportStatus} from '../../../src/shared/api';
import {Refusal, type Routes} from '../route';

export interface FileState {
  photo: Blob | null;
  dataExport: DataExport | null;
  /** The status that a started export has from its next poll on. */
  exportOutcome: DataExportStatus;
}

export function createFileState(): FileState {
  return {photo: null, dataExport: null, exportOutcome: 'ready'};
}

function requireResource<Resource>(
  resource: Resource | null | undefined,
): Resource {
  if (!resource) {
    throw new Refusal('not_found');
  }
  return resource;
}

export const fileRoutes: Routes = {
  'PUT /me/photo': ({state, account, body}) => {
    account.files.photo = body;
    account.user.photoId = state.createId();
    return account.user;
  },

  'DELETE /me/photo': ({account}) => {
    account.files.photo = null;
    account.user.photoId = null;
    return account.user;
  },

  'GET /users/{userId}/photo': ({state, path}) =>
    requireResource(
      state.accounts.find(({user}) => user.id === path.userId)?.files.photo,
    ),

  'POST /me/export': ({account: {files}}) => {
    files.dataExport = {
      status: 'pending',
      requestedAt: dayjs().toISOString(),
      expiresAt: dayjs().add(24, 'hour').toISOString(),
    };
    return files.dataExport;
  },

  'GET /me/export': ({account: {files}}) => {
    const dataExport = requireResource(files.dataExport);
    dataExport.status = files.exportOutcome;
    return dataExport;
  },

  'GET /me/export/file': ({account: {files, user}}) => {
    if (files.dataExport?.status !== 'ready') {
      throw new Refusal('not_found');
    }
    return new Blob([JSON.stringify({users: [user]})]);
  },
};
