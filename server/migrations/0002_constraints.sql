ALTER TABLE schedule_entries ADD CONSTRAINT schedule_entries_no_overlap
  EXCLUDE USING gist (star_id WITH =, tstzrange(start_at, end_at) WITH &&);--> statement-breakpoint
CREATE FUNCTION refuse_audit_change() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  RAISE EXCEPTION 'audit_entries is append-only; % is refused', TG_OP;
END $$;--> statement-breakpoint
CREATE TRIGGER audit_entries_append_only BEFORE UPDATE OR DELETE OR TRUNCATE ON audit_entries
  FOR EACH STATEMENT EXECUTE FUNCTION refuse_audit_change();
