import type { Mutation } from './mutations.ts';

interface HttpRequest {
  method: 'POST' | 'PUT' | 'PATCH' | 'DELETE';
  url: string;
  params?: object;
  data?: object;
}

/** Maps a mutation to its REST route. The mutationId goes in the `Idempotency-Key` header. */
export function toHttpRequest(mutation: Mutation): HttpRequest {
  switch (mutation.type) {
    case 'createGroup':
      return { method: 'POST', url: '/groups', data: mutation.group };
    case 'updateGroup':
      return { method: 'PATCH', url: `/groups/${mutation.groupId}`, data: mutation.settings };
    case 'setDefaultSplit':
      return {
        method: 'PUT',
        url: `/groups/${mutation.groupId}/default-split`,
        data: { defaultSplit: mutation.defaultSplit },
      };
    case 'deleteGroup':
      return { method: 'DELETE', url: `/groups/${mutation.groupId}` };
    case 'restoreGroup':
      return { method: 'POST', url: `/groups/${mutation.groupId}/restore`, data: {} };
    case 'addPerson':
      return { method: 'POST', url: `/groups/${mutation.groupId}/people`, data: mutation.person };
    case 'renamePerson':
      return {
        method: 'PATCH',
        url: `/groups/${mutation.groupId}/people/${mutation.personId}`,
        data: { name: mutation.name },
      };
    case 'createExpense': {
      const { type, ...data } = mutation;
      return { method: 'POST', url: '/expenses', data };
    }
    case 'createSettlement':
      return { method: 'POST', url: '/settlements', data: { payments: mutation.payments } };
    case 'updateExpense': {
      const { type, id, ...data } = mutation;
      return { method: 'PATCH', url: `/expenses/${id}`, data };
    }
    case 'deleteExpense': {
      const { type, id, ...params } = mutation;
      return { method: 'DELETE', url: `/expenses/${id}`, params };
    }
    case 'restoreExpense': {
      const { type, id, ...data } = mutation;
      return { method: 'POST', url: `/expenses/${id}/restore`, data };
    }
    case 'updateSeries': {
      const { type, seriesId, ...data } = mutation;
      return { method: 'PATCH', url: `/series/${seriesId}`, data };
    }
    case 'stopSeries':
      return {
        method: 'POST',
        url: `/series/${mutation.seriesId}/stop`,
        data: { groupId: mutation.groupId },
      };
    case 'createComment': {
      const { type, ...data } = mutation;
      return { method: 'POST', url: '/comments', data };
    }
  }
}
