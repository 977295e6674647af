PRAGMA foreign_keys=OFF;--> statement-breakpoint
CREATE TABLE `__new_answer_events` (
	`id` integer PRIMARY KEY NOT NULL,
	`item_id` text NOT NULL,
	`lesson_id` text NOT NULL,
	`source` text NOT NULL,
	`response` text,
	`is_correct` integer NOT NULL,
	`answered_at` integer NOT NULL,
	`local_date` text NOT NULL,
	`attempt_id` text,
	CONSTRAINT "answer_events_source" CHECK(source IN ('check', 'task', 'test', 'daily', 'practice', 'review', 'placement', 'exercise')),
	CONSTRAINT "answer_events_local_date" CHECK(local_date GLOB '????-??-??'),
	CONSTRAINT "answer_events_attempt_id" CHECK((source = 'test') = (attempt_id IS NOT NULL))
);
--> statement-breakpoint
INSERT INTO `__new_answer_events`("id", "item_id", "lesson_id", "source", "response", "is_correct", "answered_at", "local_date", "attempt_id") SELECT "id", "item_id", "lesson_id", "source", "response", "is_correct", "answered_at", "local_date", "attempt_id" FROM `answer_events`;--> statement-breakpoint
DROP TABLE `answer_events`;--> statement-breakpoint
ALTER TABLE `__new_answer_events` RENAME TO `answer_events`;--> statement-breakpoint
PRAGMA foreign_keys=ON;--> statement-breakpoint
CREATE INDEX `answer_events_by_lesson` ON `answer_events` (`lesson_id`);--> statement-breakpoint
CREATE INDEX `answer_events_by_lesson_and_source` ON `answer_events` (`lesson_id`,`source`);--> statement-breakpoint
CREATE INDEX `answer_events_by_item` ON `answer_events` (`item_id`);--> statement-breakpoint
CREATE INDEX `answer_events_by_date_and_item` ON `answer_events` (`local_date`,`item_id`);--> statement-breakpoint
ALTER TABLE `practice_cards` RENAME COLUMN `question_id` TO `id`;--> statement-breakpoint
-- The stability and difficulty are those of createLessonCard.
INSERT INTO `practice_cards` (`id`, `stability`, `difficulty`, `reviewed_date`, `due_date`)
SELECT 'lesson/' || `lesson_id`, 2.3065, 2.11810397, date(`completed_at` / 1000, 'unixepoch', 'localtime'), date(`completed_at` / 1000, 'unixepoch', 'localtime', '+1 day')
FROM `lesson_progress` WHERE `completed`;
