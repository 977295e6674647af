CREATE TABLE `lesson_progress` (
	`lesson_id` text PRIMARY KEY NOT NULL,
	`completed` integer DEFAULT false NOT NULL,
	`completed_at` integer,
	`scroll_offset` real DEFAULT 0 NOT NULL,
	`last_opened_at` integer NOT NULL,
	CONSTRAINT "lesson_progress_completed" CHECK(completed = (completed_at IS NOT NULL)),
	CONSTRAINT "lesson_progress_scroll_offset" CHECK(scroll_offset >= 0)
);
--> statement-breakpoint
CREATE TABLE `settings` (
	`id` integer PRIMARY KEY NOT NULL,
	`theme` text NOT NULL,
	`reminder_enabled` integer NOT NULL,
	`reminder_time` text NOT NULL,
	`code_font_size` integer NOT NULL,
	`content_version` text NOT NULL,
	CONSTRAINT "settings_single_row" CHECK(id = 1),
	CONSTRAINT "settings_theme" CHECK(theme IN ('system', 'light', 'dark')),
	CONSTRAINT "settings_reminder_time" CHECK(reminder_time GLOB '[0-2][0-9]:[0-5][0-9]' AND reminder_time < '24:00'),
	CONSTRAINT "settings_code_font_size" CHECK(code_font_size BETWEEN 12 AND 20)
);
