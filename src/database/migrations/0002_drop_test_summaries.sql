DROP TRIGGER `test_summaries_after_insert`;--> statement-breakpoint
DROP TRIGGER `test_summaries_after_submit`;--> statement-breakpoint
DROP TRIGGER `test_summaries_after_delete`;--> statement-breakpoint
DROP TABLE `test_summaries`;
