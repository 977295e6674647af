CREATE TABLE `programs` (
	`id` text PRIMARY KEY NOT NULL,
	`name` text NOT NULL,
	`code` text NOT NULL,
	`stdin` text NOT NULL,
	`updated_at` integer NOT NULL
);
--> statement-breakpoint
CREATE INDEX `programs_updated_at` ON `programs` (`updated_at`);
--> statement-breakpoint
CREATE TABLE `tab_program` (
	`id` integer PRIMARY KEY NOT NULL,
	`program_id` text NOT NULL,
	`example_id` text,
	CONSTRAINT "tab_program_single_row" CHECK(id = 1)
);
--> statement-breakpoint
-- A tab draft that differs from its history row needs an id of its own.
INSERT INTO tab_program (id, program_id)
SELECT 1, tab.history_id || iif(history.code <> tab.code OR history.stdin <> tab.stdin, '-tab', '')
FROM playground_draft AS tab LEFT JOIN draft_history AS history USING (history_id);
--> statement-breakpoint
INSERT INTO programs (id, name, code, stdin, updated_at)
SELECT id, 'Program ' || row_number() OVER (ORDER BY updated_at, id), code, stdin, updated_at
FROM (
	SELECT history_id AS id, code, stdin, updated_at FROM draft_history
	UNION ALL
	SELECT program_id, code, stdin, updated_at FROM playground_draft, tab_program
	WHERE program_id NOT IN (SELECT history_id FROM draft_history) AND trim(code, char(9, 10, 32)) <> ''
);
--> statement-breakpoint
-- A draft inherited the previous draft's stdin, initially '42', which would now answer input() instead of the learner.
-- A final line break ended the last line, and would now add an empty answer.
UPDATE programs SET stdin = CASE
	WHEN stdin = '42' OR NOT (instr(code, 'input') OR instr(code, 'stdin') OR instr(code, 'getpass')) THEN ''
	WHEN substr(stdin, -1) = char(10) THEN substr(stdin, 1, length(stdin) - 1)
	ELSE stdin
END;
--> statement-breakpoint
DROP TABLE `draft_history`;
--> statement-breakpoint
DROP TABLE `playground_draft`;
