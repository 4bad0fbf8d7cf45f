-- Attach as: BEFORE UPDATE ... FOR EACH ROW EXECUTE FUNCTION raise_revision()
CREATE FUNCTION raise_revision() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  IF NEW IS DISTINCT FROM OLD THEN
    NEW.revision := OLD.revision + 1;
  END IF;
  RETURN NEW;
END $$;
--> statement-breakpoint
CREATE TRIGGER providers_revision BEFORE UPDATE ON providers FOR EACH ROW EXECUTE FUNCTION raise_revision();
--> statement-breakpoint
CREATE TRIGGER holidays_revision BEFORE UPDATE ON holidays FOR EACH ROW EXECUTE FUNCTION raise_revision();
--> statement-breakpoint
CREATE FUNCTION note_provider_changes() RETURNS trigger LANGUAGE plpgsql SET search_path FROM CURRENT AS $$
BEGIN
  INSERT INTO provider_changes AS noted SELECT id, pg_current_xact_id() FROM changed
  ON CONFLICT (provider_id) DO UPDATE SET changed_in = excluded.changed_in
  WHERE noted.changed_in <> excluded.changed_in;
  RETURN NULL;
END $$;
--> statement-breakpoint
CREATE TRIGGER providers_inserted AFTER INSERT ON providers REFERENCING NEW TABLE AS changed
FOR EACH STATEMENT EXECUTE FUNCTION note_provider_changes();
--> statement-breakpoint
CREATE TRIGGER providers_updated AFTER UPDATE ON providers REFERENCING NEW TABLE AS changed
FOR EACH STATEMENT EXECUTE FUNCTION note_provider_changes();
--> statement-breakpoint
-- An update can change the id itself.
CREATE TRIGGER providers_replaced AFTER UPDATE ON providers REFERENCING OLD TABLE AS changed
FOR EACH STATEMENT EXECUTE FUNCTION note_provider_changes();
--> statement-breakpoint
CREATE TRIGGER providers_deleted AFTER DELETE ON providers REFERENCING OLD TABLE AS changed
FOR EACH STATEMENT EXECUTE FUNCTION note_provider_changes();
--> statement-breakpoint
CREATE FUNCTION are_time_ranges(ranges jsonb, most integer) RETURNS boolean IMMUTABLE
RETURN CASE WHEN jsonb_typeof(ranges) = 'array' THEN
  jsonb_array_length(ranges) <= most AND ranges = jsonb_path_query_array(ranges, 'strict $[*] ? (
    @.open like_regex "^([01][0-9]|2[0-3]):[0-5][0-9]$"
    && @.close like_regex "^(([01][0-9]|2[0-3]):[0-5][0-9]|24:00)$"
    && (@.open != @.close || @.open == "00:00"))')
ELSE false END;
--> statement-breakpoint
CREATE FUNCTION are_special_days(days jsonb) RETURNS boolean IMMUTABLE
RETURN CASE WHEN days = '[]' THEN true WHEN jsonb_typeof(days) = 'array' THEN (
  -- The cast refuses a day that no calendar has.
  SELECT count(*) <= 120 AND count(*) = count(DISTINCT (day ->> 'date')::date)
    AND bool_and(day ->> 'date' ~ '^[0-9]{4}-[0-9]{2}-[0-9]{2}$' AND are_time_ranges(day -> 'ranges', 6))
  FROM jsonb_array_elements(days) AS day
) ELSE false END;
--> statement-breakpoint
ALTER TABLE providers
  ADD CONSTRAINT providers_hours CHECK (
    are_time_ranges(hours, 42) AND hours = jsonb_path_query_array(
      hours, 'strict $[*] ? (@.weekday >= 0 && @.weekday <= 6 && @.weekday.floor() == @.weekday)', silent => true)),
  ADD CONSTRAINT providers_special_hours CHECK (are_special_days(special_hours));
--> statement-breakpoint
-- The dates for 2027 are from the holidays library by Vacanza (github.com/vacanza/holidays).
INSERT INTO holidays (date, name_th, name_en) VALUES
  ('01-01', 'วันขึ้นปีใหม่', 'New Year''s Day'),
  ('04-06', 'วันจักรี', 'Chakri Day'),
  ('04-13', 'วันสงกรานต์', 'Songkran'),
  ('04-14', 'วันสงกรานต์', 'Songkran'),
  ('04-15', 'วันสงกรานต์', 'Songkran'),
  ('05-01', 'วันแรงงานแห่งชาติ', 'Labour Day'),
  ('05-04', 'วันฉัตรมงคล', 'Coronation Day'),
  ('06-03', 'วันเฉลิมพระชนมพรรษาพระราชินี', 'The Queen''s Birthday'),
  ('07-28', 'วันเฉลิมพระชนมพรรษาพระบาทสมเด็จพระเจ้าอยู่หัว', 'The King''s Birthday'),
  ('08-12', 'วันแม่แห่งชาติ', 'Mother''s Day'),
  ('10-13', 'วันนวมินทรมหาราช', 'King Bhumibol Memorial Day'),
  ('10-23', 'วันปิยมหาราช', 'Chulalongkorn Day'),
  ('12-05', 'วันพ่อแห่งชาติ', 'Father''s Day'),
  ('12-10', 'วันรัฐธรรมนูญ', 'Constitution Day'),
  ('12-31', 'วันสิ้นปี', 'New Year''s Eve'),
  ('2027-02-21', 'วันมาฆบูชา', 'Makha Bucha'),
  ('2027-02-22', 'วันหยุดชดเชยวันมาฆบูชา', 'Makha Bucha (in lieu)'),
  ('2027-05-03', 'วันหยุดชดเชยวันแรงงานแห่งชาติ', 'Labour Day (in lieu)'),
  ('2027-05-20', 'วันวิสาขบูชา', 'Visakha Bucha'),
  ('2027-07-18', 'วันอาสาฬหบูชา', 'Asarnha Bucha'),
  ('2027-07-19', 'วันเข้าพรรษา', 'Buddhist Lent'),
  ('2027-07-20', 'วันหยุดชดเชยวันอาสาฬหบูชา', 'Asarnha Bucha (in lieu)'),
  ('2027-10-25', 'วันหยุดชดเชยวันปิยมหาราช', 'Chulalongkorn Day (in lieu)'),
  ('2027-12-06', 'วันหยุดชดเชยวันพ่อแห่งชาติ', 'Father''s Day (in lieu)')
ON CONFLICT DO NOTHING;
