CREATE TABLE `daily_entries` (
	`date` text PRIMARY KEY NOT NULL,
	`question_id` text NOT NULL,
	`chosen_index` integer NOT NULL,
	`correct` integer NOT NULL,
	`answered_at` integer NOT NULL,
	CONSTRAINT "daily_entries_date" CHECK(date GLOB '????-??-??'),
	CONSTRAINT "daily_entries_chosen_index" CHECK(chosen_index BETWEEN 0 AND 3)
);
--> statement-breakpoint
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
CREATE TABLE `playground_draft` (
	`id` integer PRIMARY KEY NOT NULL,
	`history_id` text NOT NULL,
	`code` text NOT NULL,
	`stdin` text NOT NULL,
	`updated_at` integer NOT NULL,
	CONSTRAINT "playground_draft_single_row" CHECK(id = 1)
);
--> statement-breakpoint
CREATE TABLE `practice_cards` (
	`question_id` text PRIMARY KEY NOT NULL,
	`stability` real NOT NULL,
	`difficulty` real NOT NULL,
	`reviewed_date` text NOT NULL,
	`due_date` text NOT NULL,
	CONSTRAINT "practice_cards_stability" CHECK(stability > 0),
	CONSTRAINT "practice_cards_difficulty" CHECK(difficulty BETWEEN 1 AND 10),
	CONSTRAINT "practice_cards_due_date" CHECK(due_date >= reviewed_date)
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
--> statement-breakpoint
CREATE TABLE `streaks` (
	`last_answered_date` text PRIMARY KEY NOT NULL,
	`day_count` integer NOT NULL,
	CONSTRAINT "streaks_day_count" CHECK(day_count >= 1)
);
--> statement-breakpoint
CREATE INDEX `streaks_by_day_count` ON `streaks` (`day_count`);--> statement-breakpoint
CREATE TABLE `test_attempts` (
	`id` text PRIMARY KEY NOT NULL,
	`test_id` text NOT NULL,
	`status` text NOT NULL,
	`started_at` integer NOT NULL,
	`submitted_at` integer,
	`score` integer,
	`current_index` integer NOT NULL,
	`answers` text NOT NULL,
	`question_ids` text NOT NULL,
	CONSTRAINT "test_attempts_status" CHECK(status IN ('in_progress', 'submitted')),
	CONSTRAINT "test_attempts_submitted_at" CHECK((status = 'submitted') = (submitted_at IS NOT NULL)),
	CONSTRAINT "test_attempts_scored" CHECK((status = 'submitted') = (score IS NOT NULL)),
	CONSTRAINT "test_attempts_score" CHECK(score BETWEEN 0 AND 20),
	CONSTRAINT "test_attempts_current_index" CHECK(current_index BETWEEN 0 AND 19),
	CONSTRAINT "test_attempts_length" CHECK(json_array_length(answers) = 20 AND json_array_length(question_ids) = 20),
	CONSTRAINT "test_attempts_complete" CHECK(status = 'in_progress' OR instr(answers, 'null') = 0)
);
--> statement-breakpoint
CREATE UNIQUE INDEX `test_attempts_in_progress` ON `test_attempts` (`test_id`) WHERE status = 'in_progress';--> statement-breakpoint
CREATE INDEX `test_attempts_by_date` ON `test_attempts` (`submitted_at`);--> statement-breakpoint
CREATE INDEX `test_attempts_by_test_and_date` ON `test_attempts` (`test_id`,`submitted_at`);--> statement-breakpoint
CREATE INDEX `test_attempts_by_test_and_score` ON `test_attempts` (`test_id`,`score`);--> statement-breakpoint
CREATE TABLE `test_summaries` (
	`test_id` text PRIMARY KEY NOT NULL,
	`attempt_count` integer NOT NULL,
	`best_score` integer NOT NULL,
	CONSTRAINT "test_summaries_attempt_count" CHECK(attempt_count > 0)
);
