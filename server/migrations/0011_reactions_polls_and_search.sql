CREATE TABLE "bill_shares" (
	"message_id" uuid NOT NULL,
	"user_id" uuid NOT NULL,
	"position" integer NOT NULL,
	"amount" numeric NOT NULL,
	"state" text NOT NULL,
	CONSTRAINT "bill_shares_message_id_user_id_pk" PRIMARY KEY("message_id","user_id"),
	CONSTRAINT "bill_shares_state" CHECK ("bill_shares"."state" in ('owed', 'sent', 'confirmed'))
);
--> statement-breakpoint
CREATE TABLE "message_responses" (
	"message_id" uuid NOT NULL,
	"kind" text NOT NULL,
	"user_id" uuid NOT NULL,
	"emoji" text,
	"choices" integer[],
	"withheld_from" uuid[] NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "message_responses_message_id_kind_user_id_pk" PRIMARY KEY("message_id","kind","user_id")
);
--> statement-breakpoint
ALTER TABLE "messages" ADD COLUMN "taken_down" boolean DEFAULT false NOT NULL;--> statement-breakpoint
ALTER TABLE "messages" ADD COLUMN "kind" text;--> statement-breakpoint
ALTER TABLE "messages" ADD COLUMN "search_text" text;--> statement-breakpoint
ALTER TABLE "messages" ADD COLUMN "search_keys" integer[];--> statement-breakpoint
ALTER TABLE "messages" ADD COLUMN "more_photo_urls" text[];--> statement-breakpoint
ALTER TABLE "messages" ADD COLUMN "mentions" uuid[];--> statement-breakpoint
ALTER TABLE "messages" ADD COLUMN "mentions_everyone" boolean DEFAULT false NOT NULL;--> statement-breakpoint
ALTER TABLE "messages" ADD COLUMN "poll" jsonb;--> statement-breakpoint
ALTER TABLE "messages" ADD COLUMN "bill" jsonb;--> statement-breakpoint
ALTER TABLE "messages" ADD COLUMN "revision" integer DEFAULT 0 NOT NULL;--> statement-breakpoint
ALTER TABLE "room_members" ADD COLUMN "pinned" boolean DEFAULT false NOT NULL;--> statement-breakpoint
ALTER TABLE "room_members" ADD COLUMN "last_shown_at" timestamp (3) with time zone;--> statement-breakpoint
ALTER TABLE "rooms" ADD COLUMN "notice_seq" integer;--> statement-breakpoint
ALTER TABLE "bill_shares" ADD CONSTRAINT "bill_shares_message_id_messages_id_fk" FOREIGN KEY ("message_id") REFERENCES "public"."messages"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "bill_shares" ADD CONSTRAINT "bill_shares_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "message_responses" ADD CONSTRAINT "message_responses_message_id_messages_id_fk" FOREIGN KEY ("message_id") REFERENCES "public"."messages"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "message_responses" ADD CONSTRAINT "message_responses_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "bill_shares_by_user" ON "bill_shares" USING btree ("user_id","message_id");--> statement-breakpoint
CREATE INDEX "message_responses_by_user" ON "message_responses" USING btree ("user_id","message_id","kind");--> statement-breakpoint
CREATE INDEX "messages_by_revision" ON "messages" USING btree ("room_id","revision") WHERE "messages"."revision" > 0;--> statement-breakpoint
CREATE INDEX "messages_by_kind" ON "messages" USING btree ("room_id","kind","seq") WHERE "messages"."kind" is not null;--> statement-breakpoint
CREATE INDEX "messages_with_mentions" ON "messages" USING btree ("room_id","seq") WHERE "messages"."mentions" is not null;--> statement-breakpoint
CREATE INDEX "messages_with_photos" ON "messages" USING btree ("room_id","seq") WHERE "messages"."photo_url" is not null;--> statement-breakpoint
CREATE INDEX "messages_with_links" ON "messages" USING btree ("room_id","seq") WHERE "messages"."text" ~ '[.．][A-Za-zＡ-ｚ]{2}|://';--> statement-breakpoint
CREATE INDEX "messages_withheld" ON "messages" USING btree ("room_id","seq") WHERE "messages"."withheld_from" <> '{}';--> statement-breakpoint
CREATE INDEX "messages_to_index" ON "messages" USING btree ("room_id","seq") WHERE "messages"."search_keys" is null and "messages"."text" is not null;--> statement-breakpoint
CREATE INDEX "messages_search" ON "messages" USING gin ("search_keys") WITH (fastupdate=false) WHERE "messages"."search_keys" is not null;--> statement-breakpoint
-- The app folds runs of these lines into one. Stored messages need no step for search: a sweep indexes them.
UPDATE messages SET kind = CASE system ->> 'en' WHEN '{name} left' THEN 'left' ELSE 'joined' END
WHERE system ->> 'en' IN ('{name} joined', '{name} joined as a guest', '{name} left');
