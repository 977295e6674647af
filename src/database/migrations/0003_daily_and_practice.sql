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
CREATE TABLE `streaks` (
	`last_answered_date` text PRIMARY KEY NOT NULL,
	`day_count` integer NOT NULL,
	CONSTRAINT "streaks_day_count" CHECK(day_count >= 1)
);
--> statement-breakpoint
CREATE INDEX `streaks_by_day_count` ON `streaks` (`day_count`);