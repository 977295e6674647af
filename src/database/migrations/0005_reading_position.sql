CREATE TABLE `__new_lesson_progress` (
	`lesson_id` text PRIMARY KEY NOT NULL,
	`completed` integer DEFAULT false NOT NULL,
	`completed_at` integer,
	`block_index` integer DEFAULT 0 NOT NULL,
	`scroll_offset` real DEFAULT 0 NOT NULL,
	`last_opened_at` integer NOT NULL,
	CONSTRAINT "lesson_progress_completed" CHECK(completed = (completed_at IS NOT NULL)),
	CONSTRAINT "lesson_progress_block_index" CHECK(block_index >= 0)
);
--> statement-breakpoint
INSERT INTO `__new_lesson_progress`("lesson_id", "completed", "completed_at", "scroll_offset", "last_opened_at") SELECT "lesson_id", "completed", "completed_at", "scroll_offset", "last_opened_at" FROM `lesson_progress`;--> statement-breakpoint
DROP TABLE `lesson_progress`;--> statement-breakpoint
ALTER TABLE `__new_lesson_progress` RENAME TO `lesson_progress`;
