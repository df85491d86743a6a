import auth from './auth.json' with { type: 'json' };
import invitations from './invitations.json' with { type: 'json' };
import push from './push.json' with { type: 'json' };

export const pl = { auth, invitations, push };
