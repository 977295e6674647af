CREATE TABLE `draft_history` (
	`history_id` text PRIMARY KEY NOT NULL,
	`code` text NOT NULL,
	`stdin` text NOT NULL,
	`updated_at` integer NOT NULL,
	CONSTRAINT "draft_history_code" CHECK(code <> '')
);
--> statement-breakpoint
CREATE INDEX `draft_history_updated_at` ON `draft_history` (`updated_at`);--> statement-breakpoint
CREATE TABLE `exercise_progress` (
	`exercise_id` text PRIMARY KEY NOT NULL,
	`mode` text NOT NULL,
	`code` text NOT NULL,
	`ordered_lines` text NOT NULL,
	`revealed_hint_count` integer NOT NULL,
	`solved_at` integer,
	CONSTRAINT "exercise_progress_mode" CHECK(mode IN ('lineOrdering', 'editor')),
	CONSTRAINT "exercise_progress_ordered_lines" CHECK(json_type(ordered_lines) = 'array'),
	CONSTRAINT "exercise_progress_revealed_hint_count" CHECK(revealed_hint_count >= 0)
);
--> statement-breakpoint
CREATE TABLE `playground_draft` (
	`id` integer PRIMARY KEY NOT NULL,
	`history_id` text NOT NULL,
	`code` text NOT NULL,
	`stdin` text NOT NULL,
	`updated_at` integer NOT NULL,
	CONSTRAINT "playground_draft_single_row" CHECK(id = 1)
);
