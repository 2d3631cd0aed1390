CREATE TABLE `components` (
	`id` text PRIMARY KEY NOT NULL,
	`scope_id` text NOT NULL,
	`version` integer NOT NULL,
	`created_at` text NOT NULL,
	`updated_at` text NOT NULL,
	`deleted_at` text,
	`is_pending` integer DEFAULT false NOT NULL,
	`is_stale` integer DEFAULT false NOT NULL,
	`property_id` text NOT NULL,
	`search_text` text NOT NULL,
	`sort_key` text NOT NULL,
	`name` text NOT NULL,
	`kind` text NOT NULL,
	`manufacturer` text NOT NULL,
	`installed_on` text,
	`location` text NOT NULL,
	`certificate_id` text
);
--> statement-breakpoint
CREATE INDEX `components_by_property` ON `components` (`property_id`,`sort_key`);--> statement-breakpoint
CREATE TABLE `doors` (
	`id` text PRIMARY KEY NOT NULL,
	`scope_id` text NOT NULL,
	`version` integer NOT NULL,
	`created_at` text NOT NULL,
	`updated_at` text NOT NULL,
	`deleted_at` text,
	`is_pending` integer DEFAULT false NOT NULL,
	`is_stale` integer DEFAULT false NOT NULL,
	`property_id` text NOT NULL,
	`search_text` text NOT NULL,
	`sort_key` text NOT NULL,
	`label` text NOT NULL,
	`zone_id` text NOT NULL,
	`floor` text NOT NULL,
	`room` text NOT NULL,
	`compartment_a_id` text,
	`compartment_b_id` text,
	`fire_rating` text NOT NULL,
	`cylinder_no` text,
	`key_group_id` text,
	`certificate_id` text
);
--> statement-breakpoint
CREATE INDEX `doors_by_property` ON `doors` (`property_id`,`sort_key`);--> statement-breakpoint
CREATE INDEX `doors_by_zone` ON `doors` (`zone_id`,`sort_key`);--> statement-breakpoint
CREATE TABLE `key_group_accesses` (
	`id` text PRIMARY KEY NOT NULL,
	`scope_id` text NOT NULL,
	`version` integer NOT NULL,
	`created_at` text NOT NULL,
	`updated_at` text NOT NULL,
	`deleted_at` text,
	`is_pending` integer DEFAULT false NOT NULL,
	`is_stale` integer DEFAULT false NOT NULL,
	`property_id` text NOT NULL,
	`key_group_id` text NOT NULL,
	`door_id` text NOT NULL,
	`granted` integer NOT NULL
);
--> statement-breakpoint
CREATE INDEX `key_group_accesses_by_door` ON `key_group_accesses` (`door_id`);--> statement-breakpoint
CREATE INDEX `key_group_accesses_by_key_group` ON `key_group_accesses` (`key_group_id`);--> statement-breakpoint
CREATE TABLE `key_groups` (
	`id` text PRIMARY KEY NOT NULL,
	`scope_id` text NOT NULL,
	`version` integer NOT NULL,
	`created_at` text NOT NULL,
	`updated_at` text NOT NULL,
	`deleted_at` text,
	`is_pending` integer DEFAULT false NOT NULL,
	`is_stale` integer DEFAULT false NOT NULL,
	`property_id` text NOT NULL,
	`sort_key` text NOT NULL,
	`name` text NOT NULL,
	`color_hex` text NOT NULL
);
--> statement-breakpoint
CREATE INDEX `key_groups_by_property` ON `key_groups` (`property_id`,`sort_key`);--> statement-breakpoint
CREATE TABLE `zones` (
	`id` text PRIMARY KEY NOT NULL,
	`scope_id` text NOT NULL,
	`version` integer NOT NULL,
	`created_at` text NOT NULL,
	`updated_at` text NOT NULL,
	`deleted_at` text,
	`is_pending` integer DEFAULT false NOT NULL,
	`is_stale` integer DEFAULT false NOT NULL,
	`property_id` text NOT NULL,
	`sort_key` text NOT NULL,
	`name` text NOT NULL,
	`color_hex` text NOT NULL,
	`kind` text NOT NULL
);
--> statement-breakpoint
CREATE INDEX `zones_by_property` ON `zones` (`property_id`,`sort_key`);--> statement-breakpoint
CREATE TABLE `chat_read_marks` (
	`ticket_id` text PRIMARY KEY NOT NULL,
	`message_seq` integer NOT NULL
);
--> statement-breakpoint
CREATE TABLE `device_values` (
	`key` text PRIMARY KEY NOT NULL,
	`value` text NOT NULL
);
--> statement-breakpoint
CREATE TABLE `keep_offline_marks` (
	`record_id` text PRIMARY KEY NOT NULL
);
--> statement-breakpoint
CREATE TABLE `local_files` (
	`file_name` text PRIMARY KEY NOT NULL,
	`mime_type` text NOT NULL,
	`size_bytes` integer NOT NULL,
	`scope_id` text NOT NULL,
	`entity` text NOT NULL,
	`record_id` text NOT NULL,
	`root_entity` text NOT NULL,
	`root_record_id` text NOT NULL,
	`variant` text NOT NULL,
	`upload_state` text NOT NULL,
	`attempt_count` integer DEFAULT 0 NOT NULL,
	`next_attempt_at` text,
	`last_used_at` text NOT NULL
);
--> statement-breakpoint
CREATE UNIQUE INDEX `local_files_by_record` ON `local_files` (`record_id`,`variant`);--> statement-breakpoint
CREATE INDEX `local_files_by_upload_state` ON `local_files` (`upload_state`);--> statement-breakpoint
CREATE TABLE `inspections` (
	`id` text PRIMARY KEY NOT NULL,
	`scope_id` text NOT NULL,
	`version` integer NOT NULL,
	`created_at` text NOT NULL,
	`updated_at` text NOT NULL,
	`deleted_at` text,
	`is_pending` integer DEFAULT false NOT NULL,
	`is_stale` integer DEFAULT false NOT NULL,
	`property_id` text NOT NULL,
	`reminder_id` text,
	`title` text NOT NULL,
	`target_type` text NOT NULL,
	`target_id` text,
	`due_on` text,
	`done_by` text NOT NULL,
	`done_at` text NOT NULL,
	`result` text NOT NULL,
	`note` text NOT NULL,
	`checklist` text NOT NULL,
	`ticket_id` text NOT NULL
);
--> statement-breakpoint
CREATE INDEX `inspections_by_reminder` ON `inspections` (`reminder_id`,`due_on`);--> statement-breakpoint
CREATE INDEX `inspections_by_target` ON `inspections` (`target_id`,`deleted_at`,`done_at`,`result`);--> statement-breakpoint
CREATE TABLE `messages` (
	`id` text PRIMARY KEY NOT NULL,
	`scope_id` text NOT NULL,
	`version` integer NOT NULL,
	`created_at` text NOT NULL,
	`updated_at` text NOT NULL,
	`deleted_at` text,
	`is_pending` integer DEFAULT false NOT NULL,
	`is_stale` integer DEFAULT false NOT NULL,
	`ticket_id` text NOT NULL,
	`client_id` text NOT NULL,
	`author_id` text NOT NULL,
	`author_name` text,
	`body` text NOT NULL,
	`photo_id` text,
	`message_seq` integer,
	`sent_at` text NOT NULL
);
--> statement-breakpoint
CREATE INDEX `messages_by_ticket` ON `messages` (`ticket_id`,`message_seq`);--> statement-breakpoint
CREATE TABLE `reminders` (
	`id` text PRIMARY KEY NOT NULL,
	`scope_id` text NOT NULL,
	`version` integer NOT NULL,
	`created_at` text NOT NULL,
	`updated_at` text NOT NULL,
	`deleted_at` text,
	`is_pending` integer DEFAULT false NOT NULL,
	`is_stale` integer DEFAULT false NOT NULL,
	`property_id` text NOT NULL,
	`title` text NOT NULL,
	`target_type` text NOT NULL,
	`target_id` text,
	`interval_unit` text NOT NULL,
	`interval_count` integer NOT NULL,
	`next_due` text NOT NULL,
	`anchor_day` integer NOT NULL,
	`assignee_id` text,
	`active` integer NOT NULL,
	`checklist` text NOT NULL
);
--> statement-breakpoint
CREATE INDEX `reminders_by_property` ON `reminders` (`property_id`,`deleted_at`,`active`,`next_due`,`id`);--> statement-breakpoint
CREATE INDEX `reminders_by_target` ON `reminders` (`target_id`);--> statement-breakpoint
CREATE TABLE `tickets` (
	`id` text PRIMARY KEY NOT NULL,
	`scope_id` text NOT NULL,
	`version` integer NOT NULL,
	`created_at` text NOT NULL,
	`updated_at` text NOT NULL,
	`deleted_at` text,
	`is_pending` integer DEFAULT false NOT NULL,
	`is_stale` integer DEFAULT false NOT NULL,
	`search_text` text NOT NULL,
	`property_id` text,
	`kind` text NOT NULL,
	`title` text NOT NULL,
	`description` text NOT NULL,
	`priority` text NOT NULL,
	`state` text NOT NULL,
	`assignee_id` text,
	`linked_type` text,
	`linked_id` text,
	`inspection_id` text,
	`created_by` text NOT NULL
);
--> statement-breakpoint
CREATE INDEX `tickets_by_property` ON `tickets` (`property_id`,`state`);--> statement-breakpoint
CREATE INDEX `tickets_by_linked` ON `tickets` (`linked_id`);--> statement-breakpoint
CREATE TABLE `outbox_entries` (
	`sequence` integer PRIMARY KEY AUTOINCREMENT NOT NULL,
	`id` text NOT NULL,
	`scope_id` text NOT NULL,
	`entity` text NOT NULL,
	`op` text NOT NULL,
	`record_id` text NOT NULL,
	`is_create` integer NOT NULL,
	`payload` text NOT NULL,
	`base_values` text NOT NULL,
	`created_at` text NOT NULL,
	`attempts` integer DEFAULT 0 NOT NULL,
	`last_error` text,
	`acknowledged_at` text
);
--> statement-breakpoint
CREATE UNIQUE INDEX `outbox_entries_id_unique` ON `outbox_entries` (`id`);--> statement-breakpoint
CREATE INDEX `outbox_entries_by_record` ON `outbox_entries` (`record_id`,`acknowledged_at`);--> statement-breakpoint
CREATE INDEX `outbox_entries_by_state` ON `outbox_entries` (`acknowledged_at`,`scope_id`);--> statement-breakpoint
CREATE TABLE `rejected_changes` (
	`sequence` integer PRIMARY KEY AUTOINCREMENT NOT NULL,
	`record_id` text NOT NULL,
	`entity` text NOT NULL,
	`scope_id` text NOT NULL,
	`property_name` text,
	`code` text NOT NULL,
	`snapshot` text NOT NULL,
	`entries` text NOT NULL,
	`rejected_at` text NOT NULL,
	`is_explained` integer NOT NULL,
	`is_retrying` integer NOT NULL
);
--> statement-breakpoint
CREATE UNIQUE INDEX `rejected_changes_recordId_unique` ON `rejected_changes` (`record_id`);--> statement-breakpoint
CREATE TABLE `server_copies` (
	`entity` text NOT NULL,
	`record_id` text NOT NULL,
	`record` text NOT NULL,
	PRIMARY KEY(`entity`, `record_id`)
);
--> statement-breakpoint
CREATE TABLE `documents` (
	`id` text PRIMARY KEY NOT NULL,
	`scope_id` text NOT NULL,
	`version` integer NOT NULL,
	`created_at` text NOT NULL,
	`updated_at` text NOT NULL,
	`deleted_at` text,
	`is_pending` integer DEFAULT false NOT NULL,
	`is_stale` integer DEFAULT false NOT NULL,
	`property_id` text NOT NULL,
	`search_text` text NOT NULL,
	`sort_key` text NOT NULL,
	`type` text NOT NULL,
	`title` text NOT NULL,
	`storage_key` text,
	`mime_type` text NOT NULL,
	`size_bytes` integer NOT NULL,
	`certificate_no` text,
	`issued_on` text,
	`expires_on` text,
	`component_id` text,
	`uploaded_by` text NOT NULL
);
--> statement-breakpoint
CREATE INDEX `documents_by_property` ON `documents` (`property_id`,`type`,`sort_key`);--> statement-breakpoint
CREATE TABLE `measures` (
	`id` text PRIMARY KEY NOT NULL,
	`scope_id` text NOT NULL,
	`version` integer NOT NULL,
	`created_at` text NOT NULL,
	`updated_at` text NOT NULL,
	`deleted_at` text,
	`is_pending` integer DEFAULT false NOT NULL,
	`is_stale` integer DEFAULT false NOT NULL,
	`property_id` text NOT NULL,
	`search_text` text NOT NULL,
	`measure_number` integer,
	`title` text NOT NULL,
	`trade` text NOT NULL,
	`floor` text NOT NULL,
	`room` text NOT NULL,
	`description` text NOT NULL,
	`status` text NOT NULL,
	`door_id` text,
	`component_id` text,
	`certificate_id` text,
	`author_id` text NOT NULL,
	`recorded_at` text NOT NULL
);
--> statement-breakpoint
CREATE INDEX `measures_by_property` ON `measures` (`property_id`,`deleted_at`,`recorded_at`,`floor`,`trade`,`status`);--> statement-breakpoint
CREATE INDEX `measures_by_search_text` ON `measures` (`property_id`,`deleted_at`,created_at desc,`search_text`);--> statement-breakpoint
CREATE INDEX `measures_by_door_id` ON `measures` (`door_id`,`property_id`,`deleted_at`,`recorded_at`) WHERE door_id is not null;--> statement-breakpoint
CREATE INDEX `measures_by_component_id` ON `measures` (`component_id`,`property_id`,`deleted_at`,`recorded_at`) WHERE component_id is not null;--> statement-breakpoint
CREATE INDEX `measures_by_certificate_id` ON `measures` (`certificate_id`,`property_id`,`deleted_at`,`recorded_at`) WHERE certificate_id is not null;--> statement-breakpoint
CREATE TABLE `memberships` (
	`id` text PRIMARY KEY NOT NULL,
	`scope_id` text NOT NULL,
	`version` integer NOT NULL,
	`created_at` text NOT NULL,
	`updated_at` text NOT NULL,
	`deleted_at` text,
	`is_pending` integer DEFAULT false NOT NULL,
	`is_stale` integer DEFAULT false NOT NULL,
	`property_id` text NOT NULL,
	`user_id` text,
	`email` text,
	`display_name` text,
	`role` text NOT NULL,
	`trade` text,
	`invited_at` text NOT NULL,
	`accepted_at` text,
	`ended_at` text
);
--> statement-breakpoint
CREATE INDEX `memberships_by_property` ON `memberships` (`property_id`);--> statement-breakpoint
CREATE TABLE `photos` (
	`id` text PRIMARY KEY NOT NULL,
	`scope_id` text NOT NULL,
	`version` integer NOT NULL,
	`created_at` text NOT NULL,
	`updated_at` text NOT NULL,
	`deleted_at` text,
	`is_pending` integer DEFAULT false NOT NULL,
	`is_stale` integer DEFAULT false NOT NULL,
	`parent_type` text NOT NULL,
	`parent_id` text NOT NULL,
	`storage_key` text,
	`width` integer NOT NULL,
	`height` integer NOT NULL,
	`author_id` text NOT NULL,
	`captured_at` text NOT NULL
);
--> statement-breakpoint
CREATE INDEX `photos_by_parent` ON `photos` (`parent_id`,`captured_at`);--> statement-breakpoint
CREATE TABLE `properties` (
	`id` text PRIMARY KEY NOT NULL,
	`scope_id` text NOT NULL,
	`version` integer NOT NULL,
	`created_at` text NOT NULL,
	`updated_at` text NOT NULL,
	`deleted_at` text,
	`is_pending` integer DEFAULT false NOT NULL,
	`is_stale` integer DEFAULT false NOT NULL,
	`name` text NOT NULL,
	`address_line` text NOT NULL,
	`notes` text NOT NULL,
	`created_by` text NOT NULL
);
--> statement-breakpoint
CREATE TABLE `revisions` (
	`id` text PRIMARY KEY NOT NULL,
	`scope_id` text NOT NULL,
	`version` integer NOT NULL,
	`created_at` text NOT NULL,
	`updated_at` text NOT NULL,
	`deleted_at` text,
	`is_pending` integer DEFAULT false NOT NULL,
	`is_stale` integer DEFAULT false NOT NULL,
	`entity` text NOT NULL,
	`record_id` text NOT NULL,
	`record_version` integer NOT NULL,
	`author_id` text NOT NULL,
	`previous_values` text NOT NULL,
	`new_values` text NOT NULL,
	`conflict_fields` text NOT NULL,
	`overwritten_author_ids` text NOT NULL
);
--> statement-breakpoint
CREATE INDEX `revisions_by_record` ON `revisions` (`record_id`,`record_version`);--> statement-breakpoint
CREATE TABLE `conflict_notices` (
	`revision_id` text PRIMARY KEY NOT NULL,
	`is_dismissed` integer NOT NULL
);
--> statement-breakpoint
CREATE TABLE `invitations` (
	`membership_id` text PRIMARY KEY NOT NULL,
	`property_name` text NOT NULL,
	`inviter_name` text,
	`role` text NOT NULL,
	`trade` text,
	`invited_at` text NOT NULL
);
--> statement-breakpoint
CREATE TABLE `scopes` (
	`id` text PRIMARY KEY NOT NULL,
	`cursor` text,
	`last_change_seq` integer,
	`is_full_pull_incomplete` integer DEFAULT false NOT NULL,
	`has_completed_pull` integer DEFAULT false NOT NULL
);
