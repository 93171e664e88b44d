CREATE TABLE "invites" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"meetup_id" uuid NOT NULL,
	"author_id" uuid NOT NULL,
	"token" text NOT NULL,
	"approves" boolean NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL
);--> statement-breakpoint
CREATE TABLE "organiser_visits" (
	"user_id" uuid PRIMARY KEY NOT NULL,
	"seen_at" timestamp (3) with time zone NOT NULL
);--> statement-breakpoint
CREATE TABLE "session_seats" (
	"session_id" uuid NOT NULL,
	"user_id" uuid NOT NULL,
	"going" boolean NOT NULL,
	"answered" boolean NOT NULL,
	"on_record" boolean NOT NULL,
	"arrival" text,
	CONSTRAINT "session_seats_session_id_user_id_pk" PRIMARY KEY("session_id","user_id")
);--> statement-breakpoint
CREATE TABLE "withheld_meetup_texts" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"author_id" uuid NOT NULL,
	"meetup_id" uuid NOT NULL,
	"changes" jsonb NOT NULL
);--> statement-breakpoint
CREATE TABLE "organisers" (
	"meetup_id" uuid NOT NULL,
	"user_id" uuid NOT NULL,
	"role" text NOT NULL,
	CONSTRAINT "organisers_meetup_id_user_id_pk" PRIMARY KEY("meetup_id","user_id"),
	CONSTRAINT "organisers_role" CHECK ("organisers"."role" in ('host', 'cohost'))
);--> statement-breakpoint
ALTER TABLE "meetups" DROP CONSTRAINT "meetups_phase";--> statement-breakpoint
DROP INDEX "sessions_once";--> statement-breakpoint
DROP INDEX "sessions_one_coming";--> statement-breakpoint
DROP INDEX "attendances_once";--> statement-breakpoint
ALTER TABLE "attendances" ADD COLUMN "session_id" uuid;--> statement-breakpoint
ALTER TABLE "attendances" ADD COLUMN "guest_until" timestamp (3) with time zone;--> statement-breakpoint
ALTER TABLE "attendances" ADD COLUMN "from_session_id" uuid;--> statement-breakpoint
ALTER TABLE "attendances" ADD COLUMN "question" text;--> statement-breakpoint
ALTER TABLE "attendances" ADD COLUMN "question_by" uuid;--> statement-breakpoint
ALTER TABLE "attendances" ADD COLUMN "decline_message" text;--> statement-breakpoint
ALTER TABLE "attendances" ADD COLUMN "declined_by" uuid;--> statement-breakpoint
ALTER TABLE "attendances" ADD COLUMN "has_organised" boolean DEFAULT false NOT NULL;--> statement-breakpoint
ALTER TABLE "meetups" ADD COLUMN "authors" jsonb;--> statement-breakpoint
ALTER TABLE "meetups" ADD COLUMN "handover_to" uuid;--> statement-breakpoint
ALTER TABLE "meetups" ADD COLUMN "area_name" text;--> statement-breakpoint
ALTER TABLE "meetups" ADD COLUMN "fee_text" text;--> statement-breakpoint
ALTER TABLE "meetups" ADD COLUMN "last_day" date;--> statement-breakpoint
ALTER TABLE "meetups" ADD COLUMN "check_at" timestamp (3) with time zone;--> statement-breakpoint
ALTER TABLE "meetups" ADD COLUMN "running_since" timestamp (3) with time zone;--> statement-breakpoint
ALTER TABLE "meetups" ADD COLUMN "rsvp" text DEFAULT 'optOut' NOT NULL;--> statement-breakpoint
ALTER TABLE "meetups" ADD COLUMN "allow_guests" boolean DEFAULT true NOT NULL;--> statement-breakpoint
ALTER TABLE "meetups" ADD COLUMN "unlisted" boolean DEFAULT false NOT NULL;--> statement-breakpoint
ALTER TABLE "meetups" ADD COLUMN "women_only" boolean DEFAULT false NOT NULL;--> statement-breakpoint
ALTER TABLE "meetups" ADD COLUMN "has_public_page" boolean DEFAULT false NOT NULL;--> statement-breakpoint
ALTER TABLE "meetups" ADD COLUMN "taken_down" boolean DEFAULT false NOT NULL;--> statement-breakpoint
ALTER TABLE "sessions" ADD COLUMN "region_id" text;--> statement-breakpoint
ALTER TABLE "sessions" ADD COLUMN "usual_day" date;--> statement-breakpoint
ALTER TABLE "sessions" ADD COLUMN "end_at" timestamp (3) with time zone;--> statement-breakpoint
ALTER TABLE "sessions" ADD COLUMN "planned_end_at" timestamp (3) with time zone;--> statement-breakpoint
ALTER TABLE "sessions" ADD COLUMN "place_name" text;--> statement-breakpoint
ALTER TABLE "sessions" ADD COLUMN "lat" double precision;--> statement-breakpoint
ALTER TABLE "sessions" ADD COLUMN "lng" double precision;--> statement-breakpoint
ALTER TABLE "sessions" ADD COLUMN "note" text;--> statement-breakpoint
ALTER TABLE "sessions" ADD COLUMN "cancel_reason" text;--> statement-breakpoint
ALTER TABLE "sessions" ADD COLUMN "authors" jsonb;--> statement-breakpoint
ALTER TABLE "sessions" ADD COLUMN "is_edited" boolean DEFAULT false NOT NULL;--> statement-breakpoint
ALTER TABLE "sessions" ADD COLUMN "going_count" integer DEFAULT 1 NOT NULL;--> statement-breakpoint
ALTER TABLE "sessions" ADD COLUMN "host_arrival" text;--> statement-breakpoint
ALTER TABLE "sessions" ADD COLUMN "reminded" boolean DEFAULT false NOT NULL;--> statement-breakpoint
ALTER TABLE "sessions" ADD COLUMN "version" integer DEFAULT 1 NOT NULL;--> statement-breakpoint
ALTER TABLE "users" ADD COLUMN "gender" text;--> statement-breakpoint
ALTER TABLE "participations" ADD COLUMN "arrived" boolean DEFAULT false NOT NULL;--> statement-breakpoint
ALTER TABLE "participations" ADD COLUMN "counts" boolean DEFAULT true NOT NULL;--> statement-breakpoint
ALTER TABLE "past_sessions" ADD COLUMN "started_at" timestamp (3) with time zone;--> statement-breakpoint
ALTER TABLE "past_sessions" ADD COLUMN "cancelled" boolean DEFAULT false NOT NULL;--> statement-breakpoint
ALTER TABLE "past_sessions" ADD COLUMN "counts" boolean DEFAULT true NOT NULL;--> statement-breakpoint
ALTER TABLE "ratings" ADD COLUMN "counts" boolean DEFAULT true NOT NULL;--> statement-breakpoint
-- Each session gets its meetup's place and duration. Its usual day is the day with the group's weekday that is nearest to its start.
UPDATE sessions SET
  region_id = m.region_id,
  usual_day = timezone('UTC', sessions.start_at)::date
    + coalesce((m.weekday - extract(dow FROM timezone('UTC', sessions.start_at))::int + 10) % 7 - 3, 0),
  end_at = sessions.start_at + make_interval(mins => m.duration_min),
  planned_end_at = sessions.start_at + make_interval(mins => m.duration_min),
  place_name = m.place_name,
  lat = m.lat,
  lng = m.lng,
  authors = jsonb_build_object('placeName', coalesce(m.writer_id, m.host_id))
FROM meetups m WHERE m.id = sessions.meetup_id;--> statement-breakpoint
-- Approved members are going to the coming session, unless they skipped it.
INSERT INTO session_seats (session_id, user_id, going, answered, on_record)
SELECT s.id, a.user_id, NOT a.skipping, a.skipping, NOT a.skipping
FROM sessions s JOIN attendances a ON a.meetup_id = s.meetup_id AND a.state = 'approved'
WHERE s.state = 'scheduled';--> statement-breakpoint
UPDATE sessions SET going_count = 1 + (SELECT count(*) FROM session_seats WHERE session_id = sessions.id AND going)
WHERE state = 'scheduled';--> statement-breakpoint
-- A `check_at` in the past makes the first sweep add each weekly group's later weeks, which takes its region's time zone.
-- The category's names join the text that a search reads.
UPDATE meetups SET
  last_day = timezone('UTC', start_at)::date + coalesce((weekday - extract(dow FROM timezone('UTC', start_at))::int + 10) % 7 - 3, 0),
  check_at = CASE WHEN type = 'recurring' AND phase = 'active' THEN created_at END,
  running_since = start_at,
  allow_guests = type = 'recurring',
  authors = CASE WHEN writer_id IS NOT NULL THEN
    jsonb_build_object('title', writer_id, 'description', writer_id, 'placeName', writer_id, 'joinQuestion', writer_id) END,
  taken_down = hidden AND EXISTS (
    SELECT FROM cases WHERE target_type = 'meetup' AND target_id = meetups.id AND state IN ('actioned', 'appealed', 'upheld')),
  search_text = concat_ws(chr(10), search_text, names.ko, names.en),
  search_pairs = ARRAY(
    SELECT unnest(search_pairs)
    UNION SELECT letters[place] || letters[place + 1]
    FROM unnest(ARRAY[names.ko, names.en]) word, string_to_array(word, NULL) letters, generate_series(1, length(word) - 1) place)
FROM (VALUES
  ('culture', '문화', 'culture'), ('sports', '운동', 'sports'), ('food', '맛집', 'food'), ('selfDev', '자기계발', 'selfdevelopment'),
  ('social', '친목', 'social'), ('study', '스터디', 'study'), ('travel', '여행', 'travel')) names(category, ko, en)
WHERE names.category = meetups.category;--> statement-breakpoint
UPDATE rooms SET notice = NULL, notice_author_id = NULL WHERE id IN (SELECT chat_id FROM meetups WHERE taken_down);--> statement-breakpoint
INSERT INTO organisers (meetup_id, user_id, role)
SELECT m.id, m.host_id, 'host' FROM meetups m JOIN users ON users.id = m.host_id AND users.account_state <> 'deleted';--> statement-breakpoint
UPDATE attendances SET question = m.join_question, question_by = coalesce(m.writer_id, m.host_id)
FROM meetups m WHERE m.id = attendances.meetup_id AND attendances.note IS NOT NULL;--> statement-breakpoint
UPDATE attendances SET has_organised = true
WHERE (meetup_id, user_id) IN (SELECT id, writer_id FROM meetups UNION SELECT meetup_id, host_id FROM past_sessions);--> statement-breakpoint
UPDATE past_sessions SET started_at = least(ended_at, (SELECT start_at FROM sessions WHERE sessions.id = past_sessions.id));--> statement-breakpoint
-- A no-show's notification is now found by `once`, so that `about` can name its meetup.
UPDATE notifications SET once = about, about = 'meetup:' || split_part(link, '/', 3) WHERE about LIKE 'no-show:%';--> statement-breakpoint
-- Running the clean-up of earlier bans again takes those members' text out of the meetups that they wrote.
INSERT INTO account_cleanups (user_id, account_state)
SELECT id, account_state FROM users WHERE account_state = 'banned' AND id NOT IN (SELECT user_id FROM account_cleanups);--> statement-breakpoint
ALTER TABLE "meetups" ALTER COLUMN "last_day" SET NOT NULL;--> statement-breakpoint
ALTER TABLE "meetups" ALTER COLUMN "running_since" SET NOT NULL;--> statement-breakpoint
ALTER TABLE "sessions" ALTER COLUMN "region_id" SET NOT NULL;--> statement-breakpoint
ALTER TABLE "sessions" ALTER COLUMN "usual_day" SET NOT NULL;--> statement-breakpoint
ALTER TABLE "sessions" ALTER COLUMN "end_at" SET NOT NULL;--> statement-breakpoint
ALTER TABLE "sessions" ALTER COLUMN "planned_end_at" SET NOT NULL;--> statement-breakpoint
ALTER TABLE "sessions" ALTER COLUMN "place_name" SET NOT NULL;--> statement-breakpoint
ALTER TABLE "sessions" ALTER COLUMN "lat" SET NOT NULL;--> statement-breakpoint
ALTER TABLE "sessions" ALTER COLUMN "lng" SET NOT NULL;--> statement-breakpoint
ALTER TABLE "past_sessions" ALTER COLUMN "started_at" SET NOT NULL;--> statement-breakpoint
ALTER TABLE "invites" ADD CONSTRAINT "invites_meetup_id_meetups_id_fk" FOREIGN KEY ("meetup_id") REFERENCES "public"."meetups"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "invites" ADD CONSTRAINT "invites_author_id_users_id_fk" FOREIGN KEY ("author_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "organiser_visits" ADD CONSTRAINT "organiser_visits_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "session_seats" ADD CONSTRAINT "session_seats_session_id_sessions_id_fk" FOREIGN KEY ("session_id") REFERENCES "public"."sessions"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "withheld_meetup_texts" ADD CONSTRAINT "withheld_meetup_texts_author_id_users_id_fk" FOREIGN KEY ("author_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "withheld_meetup_texts" ADD CONSTRAINT "withheld_meetup_texts_meetup_id_meetups_id_fk" FOREIGN KEY ("meetup_id") REFERENCES "public"."meetups"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "organisers" ADD CONSTRAINT "organisers_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
CREATE UNIQUE INDEX "invites_by_token" ON "invites" USING btree ("meetup_id","token");--> statement-breakpoint
CREATE INDEX "invites_by_author" ON "invites" USING btree ("author_id");--> statement-breakpoint
CREATE INDEX "session_seats_by_user" ON "session_seats" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "withheld_meetup_texts_by_author" ON "withheld_meetup_texts" USING btree ("author_id");--> statement-breakpoint
CREATE INDEX "organisers_by_user" ON "organisers" USING btree ("user_id","meetup_id");--> statement-breakpoint
CREATE INDEX "attendances_of_guests" ON "attendances" USING btree ("guest_until") WHERE "attendances"."state" = 'approved' and "attendances"."guest_until" is not null;--> statement-breakpoint
CREATE INDEX "meetups_to_check" ON "meetups" USING btree ("check_at") WHERE "meetups"."check_at" is not null;--> statement-breakpoint
CREATE INDEX "sessions_by_meetup" ON "sessions" USING btree ("meetup_id","end_at");--> statement-breakpoint
CREATE INDEX "sessions_upcoming" ON "sessions" USING btree ("region_id","start_at","meetup_id") WHERE "sessions"."state" = 'scheduled';--> statement-breakpoint
CREATE INDEX "past_sessions_by_meetup" ON "past_sessions" USING btree ("meetup_id","ended_at");--> statement-breakpoint
CREATE UNIQUE INDEX "attendances_once" ON "attendances" USING btree ("meetup_id","user_id",coalesce("session_id", "meetup_id"));--> statement-breakpoint
ALTER TABLE "meetups" ADD CONSTRAINT "meetups_rsvp" CHECK ("meetups"."rsvp" in ('optOut', 'optIn'));--> statement-breakpoint
ALTER TABLE "meetups" ADD CONSTRAINT "meetups_phase" CHECK ("meetups"."phase" in ('active', 'paused', 'cancelled', 'ended'));--> statement-breakpoint
ALTER TABLE "attendances" DROP COLUMN "skipping";
