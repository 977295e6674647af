CREATE TABLE `placements` (
	`id` integer PRIMARY KEY NOT NULL,
	`answers` text NOT NULL,
	`level` integer,
	`updated_at` integer NOT NULL
);
--> statement-breakpoint
ALTER TABLE `test_attempts` ADD `has_shuffled_options` integer DEFAULT false NOT NULL;