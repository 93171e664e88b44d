CREATE TABLE "former_identities" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"hash" text NOT NULL,
	"user_id" uuid,
	"successor_id" uuid,
	"is_barred" boolean NOT NULL,
	"suspended_until" timestamp (3) with time zone,
	"closed_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "kept_messages" (
	"message_id" uuid PRIMARY KEY NOT NULL,
	"sender_id" uuid NOT NULL,
	"text" text,
	"photo_urls" text[] NOT NULL
);
--> statement-breakpoint
CREATE TABLE "kept_senders" (
	"user_id" uuid PRIMARY KEY NOT NULL,
	"nickname" text,
	"savable_until" timestamp (3) with time zone
);
--> statement-breakpoint
CREATE TABLE "former_nicknames" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"user_id" uuid NOT NULL,
	"nickname" text NOT NULL,
	"nickname_key" text NOT NULL,
	"used_until" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "reserved_nicknames" (
	"hash" text NOT NULL,
	"case_id" uuid NOT NULL,
	"allowed_user_id" uuid,
	CONSTRAINT "reserved_nicknames_hash_case_id_pk" PRIMARY KEY("hash","case_id")
);
--> statement-breakpoint
CREATE TABLE "decision_follow_ups" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"case_id" uuid NOT NULL,
	"moderator_id" uuid,
	"closes_others" boolean NOT NULL,
	"decided_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "report_holds" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"reporter_id" uuid NOT NULL,
	"target_type" text NOT NULL,
	"target_id" uuid NOT NULL,
	"room_id" uuid,
	"evidence" jsonb NOT NULL,
	"expires_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
DROP INDEX "reports_once";--> statement-breakpoint
ALTER TABLE "moderation_log" ALTER COLUMN "moderator_id" DROP NOT NULL;--> statement-breakpoint
ALTER TABLE "cases" ADD COLUMN "title" text;--> statement-breakpoint
ALTER TABLE "cases" ADD COLUMN "link" text;--> statement-breakpoint
ALTER TABLE "cases" ADD COLUMN "version" integer DEFAULT 1 NOT NULL;--> statement-breakpoint
ALTER TABLE "cases" ADD COLUMN "sanction_reason" text;--> statement-breakpoint
ALTER TABLE "cases" ADD COLUMN "message" text;--> statement-breakpoint
ALTER TABLE "cases" ADD COLUMN "hides_item" boolean DEFAULT false NOT NULL;--> statement-breakpoint
ALTER TABLE "cases" ADD COLUMN "hidden_nickname" text;--> statement-breakpoint
ALTER TABLE "cases" ADD COLUMN "closed_with_id" uuid;--> statement-breakpoint
ALTER TABLE "cases" ADD COLUMN "was_appealed" boolean DEFAULT false NOT NULL;--> statement-breakpoint
ALTER TABLE "moderation_log" ADD COLUMN "was_reporter" boolean DEFAULT false NOT NULL;--> statement-breakpoint
ALTER TABLE "moderation_log" ADD COLUMN "message" text;--> statement-breakpoint
ALTER TABLE "reports" ADD COLUMN "title" text;--> statement-breakpoint
ALTER TABLE "reports" ADD COLUMN "is_opening" boolean DEFAULT false NOT NULL;--> statement-breakpoint
ALTER TABLE "reports" ADD COLUMN "is_answered" boolean DEFAULT false NOT NULL;--> statement-breakpoint
ALTER TABLE "former_identities" ADD CONSTRAINT "former_identities_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "former_identities" ADD CONSTRAINT "former_identities_successor_id_users_id_fk" FOREIGN KEY ("successor_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "kept_messages" ADD CONSTRAINT "kept_messages_message_id_messages_id_fk" FOREIGN KEY ("message_id") REFERENCES "public"."messages"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "kept_messages" ADD CONSTRAINT "kept_messages_sender_id_kept_senders_user_id_fk" FOREIGN KEY ("sender_id") REFERENCES "public"."kept_senders"("user_id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "kept_senders" ADD CONSTRAINT "kept_senders_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "former_nicknames" ADD CONSTRAINT "former_nicknames_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "decision_follow_ups" ADD CONSTRAINT "decision_follow_ups_case_id_cases_id_fk" FOREIGN KEY ("case_id") REFERENCES "public"."cases"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "decision_follow_ups" ADD CONSTRAINT "decision_follow_ups_moderator_id_users_id_fk" FOREIGN KEY ("moderator_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "report_holds" ADD CONSTRAINT "report_holds_reporter_id_users_id_fk" FOREIGN KEY ("reporter_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "former_identities_by_hash" ON "former_identities" USING btree ("hash");--> statement-breakpoint
CREATE INDEX "former_identities_by_user" ON "former_identities" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "former_identities_by_successor" ON "former_identities" USING btree ("successor_id");--> statement-breakpoint
CREATE INDEX "former_identities_by_age" ON "former_identities" USING btree ("closed_at") WHERE not "former_identities"."is_barred";--> statement-breakpoint
CREATE INDEX "kept_messages_by_sender" ON "kept_messages" USING btree ("sender_id");--> statement-breakpoint
CREATE INDEX "former_nicknames_by_user" ON "former_nicknames" USING btree ("user_id","used_until");--> statement-breakpoint
CREATE INDEX "former_nicknames_by_age" ON "former_nicknames" USING btree ("used_until");--> statement-breakpoint
CREATE INDEX "reserved_nicknames_by_case" ON "reserved_nicknames" USING btree ("case_id");--> statement-breakpoint
CREATE UNIQUE INDEX "report_holds_once" ON "report_holds" USING btree ("reporter_id","target_type","target_id");--> statement-breakpoint
CREATE INDEX "room_members_by_peer" ON "room_members" USING btree ("peer_id","room_id") WHERE "room_members"."peer_id" is not null;--> statement-breakpoint
CREATE INDEX "cases_bans" ON "cases" USING btree ("decided_at") WHERE "cases"."action" = 'ban';--> statement-breakpoint
CREATE INDEX "reports_by_case" ON "reports" USING btree ("case_id","reporter_id");--> statement-breakpoint
INSERT INTO "former_identities" ("hash", "is_barred", "closed_at") SELECT "hash", true, 'epoch' FROM "barred_identities";--> statement-breakpoint
DROP TABLE "barred_identities";--> statement-breakpoint
-- Every earlier sanction hid its item, except a suspension or ban that was decided on a profile.
UPDATE "cases" SET
  "sanction_reason" = "reason",
  "hides_item" = "action" = 'hide' OR "target_type" <> 'user',
  "was_appealed" = "state" IN ('appealed', 'upheld'),
  "auto_hidden" = "auto_hidden" AND "state" <> 'appealed'
WHERE "action" IS NOT NULL;--> statement-breakpoint
UPDATE "cases" SET
  "title" = (
    SELECT nullif(left(split_part("snapshot" ->> 'text', E'\n', 1), 40), '') FROM "reports"
    WHERE "reports"."case_id" = "cases"."id" AND "target_type" <> 'user' ORDER BY "created_at" LIMIT 1),
  "link" = CASE "target_type"
    WHEN 'post' THEN '/quick-posts/' || "target_id"
    WHEN 'answer' THEN (SELECT '/questions/' || "question_id" FROM "answers" WHERE "answers"."id" = "target_id")
    WHEN 'message' THEN (SELECT '/rooms/' || "room_id" FROM "messages" WHERE "messages"."id" = "target_id")
    WHEN 'rating' THEN (SELECT '/users/' || "host_id" || '/reviews' FROM "ratings" WHERE "ratings"."id" = "target_id")
    ELSE '/' || "target_type" || 's/' || "target_id" END;--> statement-breakpoint
UPDATE "reports" SET "is_answered" = true FROM "cases" WHERE "cases"."id" = "reports"."case_id" AND "cases"."state" <> 'open';--> statement-breakpoint
-- The victims of a member who is banned already can save their conversation too.
INSERT INTO "kept_senders" ("user_id", "nickname", "savable_until")
SELECT "users"."id", "nickname", max("decided_at") + interval '90 days'
FROM "cases" JOIN "users" ON "users"."id" = "cases"."author_id"
WHERE "account_state" = 'banned' AND "action" = 'ban' AND "state" <> 'reversed' AND "reason" IN ('scam', 'harassment')
GROUP BY "users"."id";--> statement-breakpoint
-- A correction finds a scam warning by this key, and a ban finds the notifications that quote a meetup's title.
UPDATE "notifications" SET "about" = "once" WHERE "once" LIKE 'scam %';--> statement-breakpoint
UPDATE "notifications" SET "about" = 'meetup:' || split_part("link", '/', 3) WHERE "about" IS NULL AND "link" LIKE '/meetups/%';--> statement-breakpoint
UPDATE "notifications" SET "about" = 'meetup:' || "meetup_id" FROM "past_sessions"
WHERE "about" IS NULL AND "link" LIKE '/sessions/%' AND "past_sessions"."id"::text = split_part("link", '/', 3);
