CREATE TABLE `__new_exercise_progress` (
	`exercise_id` text PRIMARY KEY NOT NULL,
	`mode` text NOT NULL,
	`code` text NOT NULL,
	`ordered_lines` text NOT NULL,
	`revealed_hint_count` integer NOT NULL,
	`started_at` integer NOT NULL,
	`solved_at` integer,
	CONSTRAINT "exercise_progress_mode" CHECK(mode IN ('lineOrdering', 'editor')),
	CONSTRAINT "exercise_progress_ordered_lines" CHECK(json_type(ordered_lines) = 'array'),
	CONSTRAINT "exercise_progress_revealed_hint_count" CHECK(revealed_hint_count >= 0)
);
--> statement-breakpoint
-- Start times were not stored. As timestamps, the rowids keep the order and precede every real time.
INSERT INTO `__new_exercise_progress`
SELECT exercise_id, mode, code, ordered_lines, revealed_hint_count, rowid, solved_at FROM `exercise_progress`;
--> statement-breakpoint
DROP TABLE `exercise_progress`;
--> statement-breakpoint
ALTER TABLE `__new_exercise_progress` RENAME TO `exercise_progress`;
--> statement-breakpoint
-- The bundle's line no longer has this comment, and an exercise hides the ordered lines that the bundle lacks.
UPDATE exercise_progress SET ordered_lines = replace(ordered_lines, '  # best seller', '') WHERE exercise_id = 'change-the-menu';
