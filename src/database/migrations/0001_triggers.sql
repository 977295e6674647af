CREATE TRIGGER `test_attempts_immutable` BEFORE UPDATE ON `test_attempts`
WHEN OLD.status = 'submitted'
BEGIN
	SELECT RAISE(ABORT, 'A submitted test attempt is immutable');
END;
--> statement-breakpoint
CREATE TRIGGER `test_summaries_after_insert` AFTER INSERT ON `test_attempts`
WHEN NEW.status = 'submitted'
BEGIN
	INSERT INTO test_summaries (test_id, attempt_count, best_score) VALUES (NEW.test_id, 1, NEW.score)
	ON CONFLICT (test_id) DO UPDATE SET attempt_count = attempt_count + 1, best_score = max(best_score, NEW.score);
END;
--> statement-breakpoint
CREATE TRIGGER `test_summaries_after_submit` AFTER UPDATE OF status ON `test_attempts`
WHEN NEW.status = 'submitted'
BEGIN
	INSERT INTO test_summaries (test_id, attempt_count, best_score) VALUES (NEW.test_id, 1, NEW.score)
	ON CONFLICT (test_id) DO UPDATE SET attempt_count = attempt_count + 1, best_score = max(best_score, NEW.score);
END;
--> statement-breakpoint
CREATE TRIGGER `test_summaries_after_delete` AFTER DELETE ON `test_attempts`
WHEN OLD.status = 'submitted'
BEGIN
	DELETE FROM test_summaries WHERE test_id = OLD.test_id AND attempt_count = 1;
	UPDATE test_summaries
	SET attempt_count = attempt_count - 1, best_score = (SELECT max(score) FROM test_attempts WHERE test_id = OLD.test_id)
	WHERE test_id = OLD.test_id;
END;
