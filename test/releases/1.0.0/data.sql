-- pg_dump --data-only of release 1.0.0: an armed home during an alarm whose pushes await a retry.
DELETE FROM public.sweep_state;
DELETE FROM public.weather_state;
INSERT INTO graphile_worker._private_jobs (id, job_queue_id, task_id, payload, priority, run_at, attempts, max_attempts, last_error, created_at, updated_at, key, locked_at, locked_by, revision, flags) OVERRIDING SYSTEM VALUE VALUES
	(10, NULL, 1, '{"notices":[{"event":{"id":"01a2f775-2dbe-752e-8b50-911b3c404d04","homeId":"01a2f775-2c58-74d3-901f-fd50571506ec","type":"impact","occurredAt":1772413260000,"receivedAt":1772413260000,"incidentId":"01a2f775-2dbe-752e-8b50-911b3c404d04","details":{},"sensorName":"Kitchen window","userName":null},"homeName":"Apartment","timezone":"Asia/Tokyo","userIds":["01a2f775-2b0f-7158-a2ac-9edfbd40db6a","01a2f775-2cc8-74df-ba27-c9c876999315"]}],"retryCount":1,"queuedAt":1799447981502}', 1, '2027-01-08 22:39:42.527362+00', 0, 25, NULL, '2027-01-08 22:39:41.527362+00', '2027-01-08 22:39:41.527362+00', '1799447981502:6', NULL, NULL, 0, NULL);
INSERT INTO graphile_worker._private_tasks (id, identifier) OVERRIDING SYSTEM VALUE VALUES
	(1, 'push-notices'),
	(3, 'mail-notices'),
	(2, 'send-notice-mail'),
	(4, 'send-account-mail');
INSERT INTO public.events (id, home_id, occurred_at, received_at, type, level, incident_id, sensor_id, sensor_name, user_id, details, deduplication_key, reviewed_by, reviewed_at, review_note) VALUES
	('01a2f775-2d94-7700-bf8f-0d65785b2069', '01a2f775-2c58-74d3-901f-fd50571506ec', 1772413200000, 1772413200000, 'armed', NULL, NULL, NULL, NULL, '01a2f775-2b0f-7158-a2ac-9edfbd40db6a', '{}', NULL, NULL, NULL, NULL),
	('01a2f775-2dbe-752e-8b50-911b3c404d04', '01a2f775-2c58-74d3-901f-fd50571506ec', 1772413260000, 1772413260000, 'impact', 4, '01a2f775-2dbe-752e-8b50-911b3c404d04', '01a2f775-2cac-759e-ac53-a68d662d7bae', 'Kitchen window', NULL, '{}', 'GWZXZ366NVJE "1772413260000-1"', NULL, NULL, NULL);
INSERT INTO public.deliveries (alert_id, user_id, channel, status) VALUES
	('01a2f775-2dbe-752e-8b50-911b3c404d04', '01a2f775-2b0f-7158-a2ac-9edfbd40db6a', 'push', 'failed'),
	('01a2f775-2dbe-752e-8b50-911b3c404d04', '01a2f775-2cc8-74df-ba27-c9c876999315', 'push', 'failed'),
	('01a2f775-2dbe-752e-8b50-911b3c404d04', '01a2f775-2b0f-7158-a2ac-9edfbd40db6a', 'mail', 'sent'),
	('01a2f775-2dbe-752e-8b50-911b3c404d04', '01a2f775-2cc8-74df-ba27-c9c876999315', 'mail', 'sent');
INSERT INTO public.gateway_devices (serial, type, pairing_code_hash, secret_hash, created_at) VALUES
	('GWZXZ366NVJE', 'wifi', 'AXsPHxv7-mF1q8QjCz8owHkaquOob6z0q75op00Fxf8', 'E2LAYyL5ItYwbYLzU6N9pfCSfu1MqzsYFrtKrwLZimw', 1799447981155);
INSERT INTO public.users (id, email, display_name, password_hash, email_verified_at, language, created_at) VALUES
	('01a2f775-2b0f-7158-a2ac-9edfbd40db6a', 'user1@example.com', 'Owner', '$argon2id$v=19$m=19456,t=2,p=1$Zl0CHi+3YM+jnlVosO9+wg$k4xHs0FWmRqJi7fn9KrJNCL0idDU9m58JwXm3L1x8Ok', 1772413200000, 'en', 1772413200000),
	('01a2f775-2cc8-74df-ba27-c9c876999315', 'user2@example.com', 'Member', '$argon2id$v=19$m=19456,t=2,p=1$KucT/shdBn+XNAX2Fc2n0w$CIYuhVd6g2D1vDMPkG63lP8O2qrxn8MKrgwGr14Ax2k', 1772413200000, 'en', 1772413200000);
INSERT INTO public.homes (id, owner_id, name, timezone, area, lat, lon, siren_seconds, voice_warnings, exit_delay_seconds, entry_delay_seconds, arm_state, arm_changed_at, exit_delay_until, entry_delay, siren_alert_id, siren_timeout_at, silenced_at, recent_incidents, watch_over_paused_until, deferred_offline_mail, due_at, created_at) VALUES
	('01a2f775-2c58-74d3-901f-fd50571506ec', '01a2f775-2b0f-7158-a2ac-9edfbd40db6a', 'Apartment', 'Asia/Tokyo', 'Setagaya, Tokyo', 35.646, 139.653, 120, true, 60, 30, 'armed', 1772413200000, NULL, NULL, '01a2f775-2dbe-752e-8b50-911b3c404d04', 1772413380000, NULL, '[{"id":"01a2f775-2dbe-752e-8b50-911b3c404d04","startsAt":1772413260000,"endsAt":1772413380000,"eventTypes":["impact"]}]', NULL, NULL, 1772413380000, 1772413200000);
INSERT INTO public.gateways (home_id, id, serial, type, status, paired_at, last_seen_at, firmware, boot_id, clock_offset_ms, offline_mailed_at, commands) VALUES
	('01a2f775-2c58-74d3-901f-fd50571506ec', '01a2f775-2c7a-7639-9c6d-4a72b0df01c1', 'GWZXZ366NVJE', 'wifi', 'online', 1772413200000, 1772413260000, '1.0.0', 'boot-1', 0, NULL, '[]');
INSERT INTO public.home_weather (home_id, lat, lon, weather, warnings, due_at, generation, claim_id) VALUES
	('01a2f775-2c58-74d3-901f-fd50571506ec', 35.646, 139.653, NULL, '[]', 1772411400000, 0, NULL);
INSERT INTO public.invites (id, home_id, code, email, status, expires_at) VALUES
	('01a2f775-2d3e-7399-a04e-681833df100f', '01a2f775-2c58-74d3-901f-fd50571506ec', 'JBJGWR4N', 'user2@example.com', 'accepted', 1773018000000);
INSERT INTO public.memberships (home_id, user_id, role, joined_at) VALUES
	('01a2f775-2c58-74d3-901f-fd50571506ec', '01a2f775-2b0f-7158-a2ac-9edfbd40db6a', 'owner', 1772413200000),
	('01a2f775-2c58-74d3-901f-fd50571506ec', '01a2f775-2cc8-74df-ba27-c9c876999315', 'member', 1772413200000);
INSERT INTO public.sessions (id, token_hash, user_id, last_used_at, magic_sign_in_at) VALUES
	('01a2f775-2b4e-7505-8ceb-9d05f9b17d75', '1XfOr_KuthF2UpIOTGirU0dWgZCTEmwF1Bmdd9n0IdE', '01a2f775-2b0f-7158-a2ac-9edfbd40db6a', 1772413200000, NULL),
	('01a2f775-2cf4-719a-bf7f-a4b403133804', 'wzf0fywhNXdMojTMOmrwa5xnNAHEVE4pRRkfuNouVZE', '01a2f775-2cc8-74df-ba27-c9c876999315', 1772413200000, NULL);
INSERT INTO public.push_tokens (token, user_id, session_id, platform, registration_number) VALUES
	('device-0e476d50-4c26-44b8-99a6-43c0aa5f21c6', '01a2f775-2b0f-7158-a2ac-9edfbd40db6a', '01a2f775-2b4e-7505-8ceb-9d05f9b17d75', 'android', 1),
	('device-94b75e25-1745-4c88-af65-0670b1e3bc2d', '01a2f775-2cc8-74df-ba27-c9c876999315', '01a2f775-2cf4-719a-bf7f-a4b403133804', 'android', 2);
INSERT INTO public.rate_limit_hits (id, key, expires_at) VALUES
	(1, 'mail:email:user1@example.com', 1772416800000),
	(2, 'mail:email:user2@example.com', 1772416800000),
	(3, 'invite:user:01a2f775-2b0f-7158-a2ac-9edfbd40db6a', 1772499600000);
INSERT INTO public.sensors (id, home_id, serial, name, location, status, sensitivity, applied_sensitivity, entry_door, watch_over_hours, watch_over_since, watch_over_changed_at, inactivity_alert, battery_pct, low_battery_notified, rssi, readings_at, is_open, open_state_at, last_level, last_level_at, last_report_at, lost_recheck_at, last_activity_at, last_activity_type, due_at, created_at) VALUES
	('01a2f775-2d69-7299-8f73-885da49ab52d', '01a2f775-2c58-74d3-901f-fd50571506ec', 'SNCBF8664A28', 'Bedroom door', NULL, 'ok', 3, 3, false, 1, 1772413200000, 1772413200000, NULL, 82, false, -61, 1772413200000, false, 1772413200000, NULL, NULL, 1772413200000, NULL, NULL, NULL, 1772416800001, 1772413200000),
	('01a2f775-2cac-759e-ac53-a68d662d7bae', '01a2f775-2c58-74d3-901f-fd50571506ec', 'SN5C9AF486C9', 'Kitchen window', NULL, 'ok', 3, 3, false, 24, NULL, NULL, NULL, 82, false, -61, 1772413260000, false, 1772413200000, 4, 1772413260000, 1772413260000, NULL, 1772413260000, 'impact', 1772499660000, 1772413200000);
INSERT INTO public.sweep_state (last_sweep_at, downtimes) VALUES
	(1772413260000, '[]');
INSERT INTO public.weather_state (generation) VALUES
	(0);
SELECT pg_catalog.setval('graphile_worker.job_queues_id_seq', 1, false);
SELECT pg_catalog.setval('graphile_worker.jobs_id_seq1', 10, true);
SELECT pg_catalog.setval('graphile_worker.tasks_id_seq', 13, true);
SELECT pg_catalog.setval('public.mailed_codes_id_seq', 2, true);
SELECT pg_catalog.setval('public.push_tokens_registration_number_seq', 2, true);
SELECT pg_catalog.setval('public.rate_limit_hits_id_seq', 3, true);
