-- A claim is not an edit: it must not make an admin's open form stale.
CREATE TRIGGER gifts_revision BEFORE UPDATE ON gifts FOR EACH ROW
WHEN (NEW.claimed_count = OLD.claimed_count) EXECUTE FUNCTION raise_revision();
--> statement-breakpoint
CREATE TRIGGER messages_revision BEFORE UPDATE ON messages FOR EACH ROW EXECUTE FUNCTION raise_revision();
