CREATE TABLE `placements` (
	`id` integer PRIMARY KEY NOT NULL,
	`answers` text NOT NULL,
	`level` integer,
	`updated_at` integer NOT NULL,
	CONSTRAINT "placements_answers" CHECK(json_type(answers) = 'array'),
	CONSTRAINT "placements_level" CHECK(level >= 1)
);
--> statement-breakpoint
ALTER TABLE `test_attempts` ADD `has_shuffled_options` integer DEFAULT false NOT NULL;