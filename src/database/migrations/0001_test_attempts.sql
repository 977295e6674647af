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
