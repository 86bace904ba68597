-- A message's draft was kept under Farm home, once for each campaign. It is now the Messages tab's.
INSERT INTO drafts (key, farm_id, route, title, form_values)
SELECT json_array('Messages', json_object('farmId', farm_id)),
       farm_id,
       json_object('name', 'Messages', 'params', json_object('farmId', farm_id)),
       title,
       json_object(
         'text', group_concat(form_values ->> 'text', char(10)),
         'isAlert', json(iif(max(form_values ->> 'isAlert'), 'true', 'false')))
FROM drafts WHERE route ->> 'name' = 'FarmHome' GROUP BY farm_id;
--> statement-breakpoint
DELETE FROM drafts WHERE route ->> 'name' = 'FarmHome';
