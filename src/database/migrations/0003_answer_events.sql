CREATE TABLE `answer_events` (
	`id` integer PRIMARY KEY NOT NULL,
	`item_id` text NOT NULL,
	`lesson_id` text NOT NULL,
	`source` text NOT NULL,
	`response` text,
	`is_correct` integer NOT NULL,
	`answered_at` integer NOT NULL,
	`local_date` text NOT NULL,
	`attempt_id` text,
	CONSTRAINT "answer_events_source" CHECK(source IN ('check', 'task', 'test', 'daily', 'practice', 'placement', 'exercise')),
	CONSTRAINT "answer_events_local_date" CHECK(local_date GLOB '????-??-??'),
	CONSTRAINT "answer_events_attempt_id" CHECK((source = 'test') = (attempt_id IS NOT NULL))
);
--> statement-breakpoint
CREATE INDEX `answer_events_by_lesson` ON `answer_events` (`lesson_id`);