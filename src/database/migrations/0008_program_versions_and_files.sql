CREATE TABLE `program_files` (
	`program_id` text NOT NULL,
	`path` text NOT NULL,
	`base64` text NOT NULL,
	PRIMARY KEY(`program_id`, `path`)
);
--> statement-breakpoint
CREATE TABLE `program_versions` (
	`id` integer PRIMARY KEY NOT NULL,
	`document_key` text NOT NULL,
	`kind` text NOT NULL,
	`created_at` integer NOT NULL,
	`code` text NOT NULL,
	CONSTRAINT "program_versions_kind" CHECK(kind IN ('edit', 'run'))
);
--> statement-breakpoint
CREATE INDEX `program_versions_by_document` ON `program_versions` (`document_key`);--> statement-breakpoint
ALTER TABLE `programs` ADD `folded_name` text DEFAULT '' NOT NULL;--> statement-breakpoint
ALTER TABLE `programs` ADD `folded_code` text DEFAULT '' NOT NULL;