import type { Simulation } from './simulationState.ts';

/** Each simulated create, edit and comment carries a unique marker in its notes or text. */
const SELECT_RECORDS = `
  with simulated_groups as (select group_id from people where user_id = any($1))
  select id,
    case
      when not is_applied then 'conflict ' || (snapshot ->> 'notes')
      when action in ('created', 'edited') then snapshot ->> 'notes'
      else concat_ws(' ', action, expense_id, editor_id)
    end as key,
    lag(snapshot ->> 'notes') over (partition by expense_id, is_applied order by version) as "previousMarker"
  from expense_revisions where group_id in (table simulated_groups)
  union all
  select id, text, null from comments where group_id in (table simulated_groups)`;

export async function collectServerRecords({
  server,
  devices,
  serverRecords,
}: Simulation): Promise<void> {
  const userIds = devices.map(({ testUser }) => testUser.user.id);
  const { rows } = await server.current.dependencies.pool.query(SELECT_RECORDS, [userIds]);
  for (const record of rows) serverRecords.set(record.id, record);
}
