CREATE INDEX users_unranked_index ON users (id)
  WHERE deletion_requested_at IS NOT NULL OR account_status = 'banned' OR role = 'staff';--> statement-breakpoint
CREATE VIEW unranked_users AS SELECT id FROM users
  WHERE deletion_requested_at IS NOT NULL OR account_status = 'banned' OR role = 'staff';--> statement-breakpoint
-- run_at is a constant in the past, so the job is due whatever the worker's clock says.
CREATE FUNCTION enqueue_quiz_score_rebuild() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  PERFORM graphile_worker.add_job(
    'rebuild_quiz_scores', json_build_object('userId', NEW.id), run_at := 'epoch');
  RETURN NULL;
END $$;--> statement-breakpoint
CREATE TRIGGER users_rebuild_quiz_scores
  AFTER UPDATE OF deletion_requested_at, account_status, role ON users
  FOR EACH ROW
  WHEN ((OLD.deletion_requested_at IS NOT NULL OR OLD.account_status = 'banned' OR OLD.role = 'staff')
     <> (NEW.deletion_requested_at IS NOT NULL OR NEW.account_status = 'banned' OR NEW.role = 'staff'))
  EXECUTE FUNCTION enqueue_quiz_score_rebuild();
