CREATE TABLE "lounge_stays" (
	"user_id" uuid NOT NULL,
	"room_id" uuid NOT NULL,
	"region_id" text NOT NULL,
	"seen_at" timestamp (3) with time zone NOT NULL,
	"ends_at" timestamp (3) with time zone NOT NULL,
	"end_reason" text NOT NULL,
	CONSTRAINT "lounge_stays_user_id_room_id_pk" PRIMARY KEY("user_id","room_id")
);
--> statement-breakpoint
CREATE TABLE "companions" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"version" integer DEFAULT 1 NOT NULL,
	"author_id" uuid NOT NULL,
	"region_id" text NOT NULL,
	"first_day" date NOT NULL,
	"last_day" date NOT NULL,
	"ends_at" timestamp (3) with time zone NOT NULL,
	"text" text NOT NULL,
	"activity" text,
	"women_only" boolean DEFAULT false NOT NULL,
	"gender" text,
	"age_band" integer,
	"meetup_id" uuid,
	"hidden" boolean DEFAULT false NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "companions_days" CHECK ("companions"."first_day" <= "companions"."last_day")
);
--> statement-breakpoint
CREATE TABLE "destinations" (
	"user_id" uuid NOT NULL,
	"region_id" text NOT NULL,
	"move_month" text,
	"done_topics" text[] DEFAULT '{}' NOT NULL,
	CONSTRAINT "destinations_user_id_region_id_pk" PRIMARY KEY("user_id","region_id")
);
--> statement-breakpoint
CREATE TABLE "trips" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"version" integer DEFAULT 1 NOT NULL,
	"user_id" uuid NOT NULL,
	"region_id" text NOT NULL,
	"first_day" date NOT NULL,
	"last_day" date NOT NULL,
	"starts_at" timestamp (3) with time zone NOT NULL,
	"ends_at" timestamp (3) with time zone NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "trips_days" CHECK ("trips"."first_day" <= "trips"."last_day")
);
--> statement-breakpoint
CREATE TABLE "daily_notification_counts" (
	"user_id" uuid NOT NULL,
	"kind" text NOT NULL,
	"sent_at" timestamp (3) with time zone[] NOT NULL,
	CONSTRAINT "daily_notification_counts_user_id_kind_pk" PRIMARY KEY("user_id","kind")
);
--> statement-breakpoint
CREATE TABLE "follows" (
	"subject" text NOT NULL,
	"user_id" uuid NOT NULL,
	CONSTRAINT "follows_subject_user_id_pk" PRIMARY KEY("subject","user_id")
);
--> statement-breakpoint
CREATE TABLE "saved_items" (
	"user_id" uuid NOT NULL,
	"type" text NOT NULL,
	"item_id" uuid NOT NULL,
	"saved_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "saved_items_user_id_type_item_id_pk" PRIMARY KEY("user_id","type","item_id")
);
--> statement-breakpoint
ALTER TABLE "muted_notification_kinds" DROP CONSTRAINT "muted_notification_kinds_kind";--> statement-breakpoint
ALTER TABLE "notifications" DROP CONSTRAINT "notifications_kind";--> statement-breakpoint
ALTER TABLE "lounges" ADD COLUMN "private_through_seq" integer DEFAULT 0 NOT NULL;--> statement-breakpoint
ALTER TABLE "articles" ADD COLUMN "search_text" text DEFAULT '' NOT NULL;--> statement-breakpoint
ALTER TABLE "articles" ADD COLUMN "search_pairs" text[] DEFAULT '{}' NOT NULL;--> statement-breakpoint
ALTER TABLE "users" ADD COLUMN "gender_changed_at" timestamp (3) with time zone;--> statement-breakpoint
ALTER TABLE "users" ADD COLUMN "destination_ids" text[] DEFAULT '{}' NOT NULL;--> statement-breakpoint
ALTER TABLE "users" ADD COLUMN "shows_trip" boolean DEFAULT false NOT NULL;--> statement-breakpoint
ALTER TABLE "region_notifications" ADD COLUMN "audience" jsonb DEFAULT '{"type":"present"}'::jsonb NOT NULL;--> statement-breakpoint
ALTER TABLE "quick_posts" ADD COLUMN "search_text" text DEFAULT '' NOT NULL;--> statement-breakpoint
ALTER TABLE "quick_posts" ADD COLUMN "search_pairs" text[] DEFAULT '{}' NOT NULL;--> statement-breakpoint
ALTER TABLE "answers" ADD COLUMN "parent_id" uuid;--> statement-breakpoint
ALTER TABLE "questions" ADD COLUMN "country" text;--> statement-breakpoint
ALTER TABLE "questions" ADD COLUMN "asked_count" integer;--> statement-breakpoint
ALTER TABLE "lounge_stays" ADD CONSTRAINT "lounge_stays_membership" FOREIGN KEY ("room_id","user_id") REFERENCES "public"."room_members"("room_id","user_id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "companions" ADD CONSTRAINT "companions_author_id_users_id_fk" FOREIGN KEY ("author_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "destinations" ADD CONSTRAINT "destinations_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "trips" ADD CONSTRAINT "trips_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "daily_notification_counts" ADD CONSTRAINT "daily_notification_counts_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "follows" ADD CONSTRAINT "follows_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "saved_items" ADD CONSTRAINT "saved_items_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "lounge_stays_due" ON "lounge_stays" USING btree ("ends_at");--> statement-breakpoint
CREATE INDEX "companions_by_region" ON "companions" USING btree ("region_id","created_at","id");--> statement-breakpoint
CREATE INDEX "companions_by_author" ON "companions" USING btree ("author_id");--> statement-breakpoint
CREATE INDEX "companions_due" ON "companions" USING btree ("ends_at");--> statement-breakpoint
CREATE INDEX "trips_by_user" ON "trips" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "trips_by_region" ON "trips" USING btree ("region_id","user_id");--> statement-breakpoint
CREATE INDEX "trips_by_end" ON "trips" USING btree ("ends_at");--> statement-breakpoint
CREATE INDEX "follows_by_user" ON "follows" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "saved_items_by_item" ON "saved_items" USING btree ("item_id");--> statement-breakpoint
ALTER TABLE "answers" ADD CONSTRAINT "answers_parent_id_answers_id_fk" FOREIGN KEY ("parent_id") REFERENCES "public"."answers"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "articles_search" ON "articles" USING gin (("search_pairs" || "region_id")) WITH (fastupdate=false) WHERE "articles"."state" = 'published';--> statement-breakpoint
CREATE INDEX "meetups_newest" ON "meetups" USING btree ("region_id","created_at","id") WHERE "meetups"."phase" = 'active';--> statement-breakpoint
CREATE INDEX "users_by_home_region" ON "users" USING btree ("home_region_id","id");--> statement-breakpoint
CREATE INDEX "quick_posts_newest" ON "quick_posts" USING btree ("region_id","created_at","id");--> statement-breakpoint
CREATE INDEX "quick_posts_search" ON "quick_posts" USING gin (("search_pairs" || "region_id")) WITH (fastupdate=false);--> statement-breakpoint
CREATE INDEX "answers_by_parent" ON "answers" USING btree ("parent_id") WHERE "answers"."parent_id" is not null;--> statement-breakpoint
CREATE INDEX "questions_by_country" ON "questions" USING btree ("country","created_at","id") WHERE "questions"."country" is not null;--> statement-breakpoint
CREATE INDEX "questions_helped" ON "questions" USING btree ("region_id","topic","created_at","id") WHERE "questions"."helpful_answer_id" is not null;--> statement-breakpoint
CREATE INDEX "past_sessions_by_region" ON "past_sessions" USING btree ("region_id","ended_at");--> statement-breakpoint
ALTER TABLE "muted_notification_kinds" ADD CONSTRAINT "muted_notification_kinds_kind" CHECK ("muted_notification_kinds"."kind" in ('meetup', 'reminder', 'message', 'question', 'urgent', 'companion', 'firstMeetup'));--> statement-breakpoint
ALTER TABLE "notifications" ADD CONSTRAINT "notifications_kind" CHECK ("notifications"."kind" in ('meetup', 'reminder', 'question', 'urgent', 'safety', 'companion', 'firstMeetup', 'category', 'lounge'));--> statement-breakpoint
-- The server fills the empty search columns when it starts.
ALTER TABLE "quick_posts" ALTER COLUMN "search_text" DROP DEFAULT, ALTER COLUMN "search_pairs" DROP DEFAULT;--> statement-breakpoint
ALTER TABLE "articles" ALTER COLUMN "search_text" DROP DEFAULT, ALTER COLUMN "search_pairs" DROP DEFAULT;--> statement-breakpoint
-- A planner's destination was their current region or, during a look at their home, the region before it.
INSERT INTO destinations (user_id, region_id, move_month)
SELECT users.id, destination.id, whereabouts.move_month
FROM users LEFT JOIN whereabouts ON whereabouts.user_id = users.id, LATERAL (
  SELECT id FROM unnest(users.current_region_id || whereabouts.recent_region_ids) WITH ORDINALITY seen(id, place)
  WHERE id <> users.home_region_id ORDER BY place LIMIT 1) destination
WHERE users.status = 'planning';--> statement-breakpoint
UPDATE users SET destination_ids = ARRAY[destinations.region_id] FROM destinations WHERE destinations.user_id = users.id;--> statement-breakpoint
-- A trip's days are those of its region. A database too old to know the region's zone falls back on UTC.
WITH zones(name, region_ids) AS (VALUES
  ('Africa/Abidjan', 'ci-yamoussoukro ci-abidjan ci-bouake'),
  ('Africa/Accra', 'gh-accra gh-kumasi'),
  ('Africa/Addis_Ababa', 'et-addis-ababa'),
  ('Africa/Algiers', 'dz-algiers dz-oran'),
  ('Africa/Asmara', 'er-asmara'),
  ('Africa/Bamako', 'ml-bamako'),
  ('Africa/Bangui', 'cf-bangui'),
  ('Africa/Banjul', 'gm-banjul'),
  ('Africa/Bissau', 'gw-bissau'),
  ('Africa/Blantyre', 'mw-lilongwe mw-blantyre'),
  ('Africa/Brazzaville', 'cg-brazzaville cg-pointe-noire'),
  ('Africa/Bujumbura', 'bi-gitega'),
  ('Africa/Cairo', 'eg-cairo eg-alexandria eg-suez'),
  ('Africa/Casablanca', 'ma-rabat ma-casablanca ma-agadir'),
  ('Africa/Conakry', 'gn-conakry'),
  ('Africa/Dakar', 'sn-dakar sn-touba'),
  ('Africa/Dar_es_Salaam', 'tz-dodoma tz-dar-es-salaam'),
  ('Africa/Djibouti', 'dj-djibouti'),
  ('Africa/Douala', 'cm-yaounde cm-douala'),
  ('Africa/Freetown', 'sl-freetown'),
  ('Africa/Gaborone', 'bw-gaborone'),
  ('Africa/Harare', 'zw-harare zw-bulawayo'),
  ('Africa/Johannesburg', 'za-johannesburg za-cape-town za-pretoria za-durban za-port-elizabeth za-bloemfontein'),
  ('Africa/Juba', 'ss-juba'),
  ('Africa/Kampala', 'ug-kampala'),
  ('Africa/Khartoum', 'sd-khartoum sd-nyala'),
  ('Africa/Kigali', 'rw-kigali'),
  ('Africa/Kinshasa', 'cd-kinshasa'),
  ('Africa/Lagos', 'ng-abuja ng-lagos ng-kano ng-ibadan ng-port-harcourt ng-benin-city ng-kaduna ng-onitsha ng-zaria'),
  ('Africa/Libreville', 'ga-libreville'),
  ('Africa/Lome', 'tg-lome'),
  ('Africa/Luanda', 'ao-luanda'),
  ('Africa/Lubumbashi', 'cd-lubumbashi cd-kisangani'),
  ('Africa/Lusaka', 'zm-lusaka'),
  ('Africa/Malabo', 'gq-malabo'),
  ('Africa/Maputo', 'mz-maputo mz-nampula mz-beira'),
  ('Africa/Maseru', 'ls-maseru'),
  ('Africa/Mbabane', 'sz-mbabane'),
  ('Africa/Mogadishu', 'so-mogadishu'),
  ('Africa/Monrovia', 'lr-monrovia'),
  ('Africa/Nairobi', 'ke-nairobi ke-mombasa'),
  ('Africa/Ndjamena', 'td-ndjamena'),
  ('Africa/Niamey', 'ne-niamey'),
  ('Africa/Nouakchott', 'mr-nouakchott'),
  ('Africa/Ouagadougou', 'bf-ouagadougou bf-bobo-dioulasso'),
  ('Africa/Porto-Novo', 'bj-porto-novo'),
  ('Africa/Sao_Tome', 'st-sao-tome'),
  ('Africa/Tripoli', 'ly-tripoli ly-benghazi'),
  ('Africa/Tunis', 'tn-tunis'),
  ('Africa/Windhoek', 'na-windhoek'),
  ('America/Anchorage', 'us-anchorage'),
  ('America/Anguilla', 'ai-the-valley'),
  ('America/Antigua', 'ag-saint-johns'),
  ('America/Argentina/Buenos_Aires', 'ar-buenos-aires ar-mar-del-plata'),
  ('America/Argentina/Cordoba', 'ar-cordoba ar-rosario'),
  ('America/Argentina/Tucuman', 'ar-san-miguel-de-tucuman'),
  ('America/Aruba', 'aw-oranjestad'),
  ('America/Asuncion', 'py-ciudad-del-este py-asuncion'),
  ('America/Bahia', 'br-salvador'),
  ('America/Barbados', 'bb-bridgetown'),
  ('America/Belize', 'bz-belmopan'),
  ('America/Bogota', 'co-bogota co-cali co-medellin co-barranquilla co-cartagena co-cucuta co-bucaramanga co-ibague'),
  ('America/Boise', 'us-boise'),
  ('America/Cancun', 'mx-cancun'),
  ('America/Caracas', 've-caracas ve-maracaibo ve-maracay ve-barquisimeto ve-ciudad-guayana ve-barcelona ve-maturin'),
  ('America/Cayenne', 'gf-cayenne'),
  ('America/Cayman', 'ky-george-town'),
  ('America/Chicago', 'us-chicago us-dallas us-houston us-austin us-san-antonio us-minneapolis us-nashville us-st-louis us-kansas-city us-montgomery us-auburn us-huntsville us-madison us-milwaukee us-champaign us-oklahoma-city us-new-orleans us-killeen us-memphis us-omaha us-college-station'),
  ('America/Ciudad_Juarez', 'mx-ciudad-juarez'),
  ('America/Costa_Rica', 'cr-san-jose'),
  ('America/Curacao', 'cw-willemstad'),
  ('America/Denver', 'us-denver us-salt-lake-city us-albuquerque us-colorado-springs us-el-paso'),
  ('America/Detroit', 'us-detroit us-ann-arbor'),
  ('America/Dominica', 'dm-roseau'),
  ('America/Edmonton', 'ca-calgary ca-edmonton'),
  ('America/El_Salvador', 'sv-san-salvador'),
  ('America/Fortaleza', 'br-fortaleza'),
  ('America/Grand_Turk', 'tc-cockburn-town'),
  ('America/Grenada', 'gd-saint-georges'),
  ('America/Guadeloupe', 'gp-basse-terre'),
  ('America/Guatemala', 'gt-guatemala-city'),
  ('America/Guayaquil', 'ec-quito ec-guayaquil ec-cuenca'),
  ('America/Guyana', 'gy-georgetown'),
  ('America/Halifax', 'ca-halifax'),
  ('America/Havana', 'cu-havana cu-santiago-de-cuba'),
  ('America/Indiana/Indianapolis', 'us-indianapolis'),
  ('America/Jamaica', 'jm-kingston'),
  ('America/Kentucky/Louisville', 'us-louisville'),
  ('America/Kralendijk', 'bq-kralendijk'),
  ('America/La_Paz', 'bo-sucre bo-la-paz bo-cochabamba'),
  ('America/Lima', 'pe-cusco pe-lima pe-arequipa pe-trujillo pe-chiclayo'),
  ('America/Los_Angeles', 'us-los-angeles us-seattle us-san-francisco us-san-jose us-san-diego us-las-vegas us-portland us-sacramento us-fresno'),
  ('America/Lower_Princes', 'sx-philipsburg'),
  ('America/Managua', 'ni-managua'),
  ('America/Marigot', 'mf-marigot'),
  ('America/Martinique', 'mq-fort-de-france'),
  ('America/Merida', 'mx-merida'),
  ('America/Mexico_City', 'mx-mexico-city mx-queretaro mx-guadalajara mx-puebla'),
  ('America/Miquelon', 'pm-saint-pierre'),
  ('America/Moncton', 'ca-moncton'),
  ('America/Monterrey', 'mx-monterrey'),
  ('America/Montevideo', 'uy-montevideo'),
  ('America/Montserrat', 'ms-plymouth'),
  ('America/Nassau', 'bs-nassau'),
  ('America/New_York', 'us-new-york us-washington-dc us-atlanta us-philadelphia us-boston us-baltimore us-miami us-orlando us-tampa us-jacksonville us-charlotte us-raleigh us-columbus us-cleveland us-cincinnati us-pittsburgh us-savannah us-richmond us-virginia-beach us-buffalo us-new-haven us-ithaca us-gainesville'),
  ('America/Nuuk', 'gl-nuuk'),
  ('America/Panama', 'pa-panama-city'),
  ('America/Paramaribo', 'sr-paramaribo'),
  ('America/Phoenix', 'us-phoenix us-tucson'),
  ('America/Port-au-Prince', 'ht-port-au-prince'),
  ('America/Port_of_Spain', 'tt-port-of-spain'),
  ('America/Puerto_Rico', 'pr-san-juan'),
  ('America/Recife', 'br-recife'),
  ('America/Regina', 'ca-saskatoon'),
  ('America/Santiago', 'cl-santiago'),
  ('America/Santo_Domingo', 'do-santo-domingo do-santiago-de-los-caballeros'),
  ('America/Sao_Paulo', 'br-sao-paulo br-brasilia br-rio-de-janeiro br-belo-horizonte br-curitiba br-goiania'),
  ('America/St_Barthelemy', 'bl-gustavia'),
  ('America/St_Kitts', 'kn-basseterre'),
  ('America/St_Lucia', 'lc-castries'),
  ('America/St_Thomas', 'vi-charlotte-amalie'),
  ('America/St_Vincent', 'vc-kingstown'),
  ('America/Tegucigalpa', 'hn-tegucigalpa hn-san-pedro-sula'),
  ('America/Tijuana', 'mx-tijuana'),
  ('America/Toronto', 'ca-toronto ca-montreal ca-ottawa ca-london ca-kitchener ca-quebec'),
  ('America/Tortola', 'vg-road-town'),
  ('America/Vancouver', 'ca-vancouver ca-victoria ca-kelowna'),
  ('America/Winnipeg', 'ca-winnipeg'),
  ('Asia/Aden', 'ye-sanaa ye-aden'),
  ('Asia/Almaty', 'kz-almaty kz-astana kz-shymkent'),
  ('Asia/Amman', 'jo-amman'),
  ('Asia/Ashgabat', 'tm-ashgabat'),
  ('Asia/Baghdad', 'iq-baghdad iq-mosul iq-karbala iq-kirkuk'),
  ('Asia/Bahrain', 'bh-manama'),
  ('Asia/Baku', 'az-baku'),
  ('Asia/Bangkok', 'vn-hanoi vn-haiphong th-bangkok th-chiang-mai th-phuket th-pattaya'),
  ('Asia/Beirut', 'lb-beirut'),
  ('Asia/Bishkek', 'kg-bishkek'),
  ('Asia/Brunei', 'bn-bandar-seri-begawan'),
  ('Asia/Colombo', 'lk-colombo'),
  ('Asia/Damascus', 'sy-damascus sy-aleppo sy-homs'),
  ('Asia/Dhaka', 'bd-dhaka bd-chattogram bd-khulna bd-rangpur'),
  ('Asia/Dili', 'tl-dili'),
  ('Asia/Dubai', 'ae-dubai ae-abu-dhabi ae-al-ain'),
  ('Asia/Dushanbe', 'tj-dushanbe'),
  ('Asia/Hebron', 'ps-east-jerusalem'),
  ('Asia/Ho_Chi_Minh', 'vn-ho-chi-minh-city vn-da-nang vn-nha-trang vn-da-lat vn-phu-quoc'),
  ('Asia/Hong_Kong', 'hk-hong-kong'),
  ('Asia/Irkutsk', 'ru-irkutsk'),
  ('Asia/Jakarta', 'id-jakarta id-surabaya id-bandung id-medan id-palembang id-semarang id-bandar-lampung'),
  ('Asia/Jerusalem', 'il-tel-aviv'),
  ('Asia/Kabul', 'af-kabul'),
  ('Asia/Karachi', 'pk-islamabad pk-karachi pk-lahore pk-hyderabad pk-peshawar pk-quetta pk-sargodha'),
  ('Asia/Kathmandu', 'np-kathmandu'),
  ('Asia/Kolkata', 'in-delhi in-mumbai in-chennai in-bengaluru in-pune in-ahmedabad in-kolkata in-jaipur in-lucknow in-nagpur in-coimbatore in-indore in-vadodara in-patna'),
  ('Asia/Kuala_Lumpur', 'my-kuala-lumpur my-johor-bahru my-george-town my-ipoh my-kota-bharu my-kuantan'),
  ('Asia/Kuching', 'my-kota-kinabalu'),
  ('Asia/Kuwait', 'kw-kuwait-city'),
  ('Asia/Macau', 'mo-macau'),
  ('Asia/Makassar', 'id-bali id-makassar'),
  ('Asia/Manila', 'ph-manila ph-cebu ph-angeles ph-baguio ph-davao ph-general-santos'),
  ('Asia/Muscat', 'om-muscat'),
  ('Asia/Nicosia', 'cy-nicosia'),
  ('Asia/Phnom_Penh', 'kh-siem-reap kh-phnom-penh'),
  ('Asia/Pyongyang', 'kp-pyongyang'),
  ('Asia/Qatar', 'qa-doha'),
  ('Asia/Riyadh', 'sa-riyadh sa-jeddah sa-medina sa-dammam sa-tabuk'),
  ('Asia/Sakhalin', 'ru-yuzhno-sakhalinsk'),
  ('Asia/Samarkand', 'uz-samarkand'),
  ('Asia/Seoul', 'kr-seoul kr-busan kr-incheon kr-daegu kr-daejeon kr-gwangju kr-ulsan kr-suwon kr-jeju kr-jeonju kr-gangneung kr-changwon kr-cheongju kr-chuncheon kr-pohang kr-yeosu'),
  ('Asia/Shanghai', 'cn-shanghai cn-beijing cn-qingdao cn-shenyang cn-yanji cn-dalian cn-tianjin cn-guangzhou cn-shenzhen cn-weihai cn-yantai cn-suzhou cn-harbin cn-dandong cn-yiwu cn-wuxi cn-zhangjiajie cn-changchun cn-chengdu cn-wuhan cn-xian cn-nanjing cn-hangzhou cn-chongqing cn-hefei cn-xiamen cn-jinan cn-taiyuan cn-zhengzhou cn-shijiazhuang cn-kunming cn-nanning cn-shantou cn-fuzhou cn-ningbo cn-shiyan'),
  ('Asia/Singapore', 'sg-singapore'),
  ('Asia/Taipei', 'tw-taipei tw-kaohsiung tw-taichung'),
  ('Asia/Tashkent', 'uz-tashkent uz-namangan'),
  ('Asia/Tbilisi', 'ge-tbilisi'),
  ('Asia/Tehran', 'ir-tehran ir-mashhad ir-isfahan ir-tabriz ir-shiraz ir-qom ir-ahvaz ir-rasht ir-kerman'),
  ('Asia/Thimphu', 'bt-thimphu'),
  ('Asia/Tokyo', 'jp-tokyo jp-osaka jp-kyoto jp-nagoya jp-fukuoka jp-sapporo jp-sendai jp-hiroshima jp-okinawa jp-kobe jp-yokohama jp-kumamoto'),
  ('Asia/Ulaanbaatar', 'mn-ulaanbaatar'),
  ('Asia/Vientiane', 'la-vientiane'),
  ('Asia/Vladivostok', 'ru-vladivostok ru-khabarovsk ru-ussuriysk'),
  ('Asia/Yangon', 'mm-nay-pyi-taw mm-yangon mm-mandalay'),
  ('Asia/Yerevan', 'am-yerevan'),
  ('Atlantic/Bermuda', 'bm-hamilton'),
  ('Atlantic/Canary', 'es-las-palmas'),
  ('Atlantic/Cape_Verde', 'cv-praia'),
  ('Atlantic/Faroe', 'fo-torshavn'),
  ('Atlantic/Reykjavik', 'is-reykjavik'),
  ('Atlantic/St_Helena', 'sh-jamestown'),
  ('Atlantic/Stanley', 'fk-stanley'),
  ('Australia/Adelaide', 'au-adelaide'),
  ('Australia/Brisbane', 'au-brisbane au-gold-coast au-cairns'),
  ('Australia/Darwin', 'au-darwin'),
  ('Australia/Hobart', 'au-hobart'),
  ('Australia/Melbourne', 'au-melbourne'),
  ('Australia/Perth', 'au-perth'),
  ('Australia/Sydney', 'au-sydney au-canberra'),
  ('Europe/Amsterdam', 'nl-amsterdam nl-rotterdam nl-eindhoven'),
  ('Europe/Andorra', 'ad-andorra-la-vella'),
  ('Europe/Athens', 'gr-athens'),
  ('Europe/Belgrade', 'rs-belgrade xk-pristina'),
  ('Europe/Berlin', 'de-berlin de-frankfurt de-munich de-hamburg de-dusseldorf de-cologne de-stuttgart de-leipzig de-dresden de-hannover de-nuremberg de-heidelberg de-bremen de-essen de-freiburg de-aachen'),
  ('Europe/Bratislava', 'sk-zilina sk-bratislava'),
  ('Europe/Brussels', 'be-brussels'),
  ('Europe/Bucharest', 'ro-bucharest'),
  ('Europe/Budapest', 'hu-budapest'),
  ('Europe/Chisinau', 'md-chisinau'),
  ('Europe/Copenhagen', 'dk-copenhagen'),
  ('Europe/Dublin', 'ie-cork ie-dublin'),
  ('Europe/Gibraltar', 'gi-gibraltar'),
  ('Europe/Guernsey', 'gg-saint-peter-port'),
  ('Europe/Helsinki', 'fi-helsinki'),
  ('Europe/Isle_of_Man', 'im-douglas'),
  ('Europe/Istanbul', 'tr-istanbul tr-ankara tr-bursa tr-gaziantep tr-adana tr-konya tr-antalya tr-kayseri tr-diyarbakir'),
  ('Europe/Jersey', 'je-saint-helier'),
  ('Europe/Kyiv', 'ua-kyiv ua-kharkiv ua-odesa ua-dnipro ua-donetsk ua-lviv ua-kryvyy-rih'),
  ('Europe/Lisbon', 'pt-porto pt-lisbon'),
  ('Europe/Ljubljana', 'si-ljubljana'),
  ('Europe/London', 'gb-london gb-manchester gb-edinburgh gb-birmingham gb-glasgow gb-oxford gb-cambridge gb-bristol gb-leeds gb-brighton'),
  ('Europe/Luxembourg', 'lu-luxembourg'),
  ('Europe/Madrid', 'es-madrid es-barcelona es-seville es-valencia es-granada es-santiago-de-compostela es-zaragoza es-malaga'),
  ('Europe/Malta', 'mt-valletta'),
  ('Europe/Mariehamn', 'ax-mariehamn'),
  ('Europe/Minsk', 'by-minsk by-homyel'),
  ('Europe/Monaco', 'mc-monaco'),
  ('Europe/Moscow', 'ru-moscow ru-saint-petersburg ru-rostov-on-don'),
  ('Europe/Oslo', 'no-oslo'),
  ('Europe/Paris', 'fr-paris fr-lyon fr-marseille fr-nice fr-strasbourg fr-toulouse fr-bordeaux'),
  ('Europe/Podgorica', 'me-podgorica'),
  ('Europe/Prague', 'cz-prague cz-ostrava'),
  ('Europe/Riga', 'lv-riga'),
  ('Europe/Rome', 'it-rome it-milan it-florence it-venice it-naples it-turin it-palermo it-genoa'),
  ('Europe/San_Marino', 'sm-san-marino'),
  ('Europe/Sarajevo', 'ba-sarajevo'),
  ('Europe/Simferopol', 'ua-sevastopol'),
  ('Europe/Skopje', 'mk-skopje'),
  ('Europe/Sofia', 'bg-sofia'),
  ('Europe/Stockholm', 'se-gothenburg se-stockholm'),
  ('Europe/Tallinn', 'ee-tallinn'),
  ('Europe/Tirane', 'al-tirana'),
  ('Europe/Vaduz', 'li-vaduz'),
  ('Europe/Vatican', 'va-vatican-city'),
  ('Europe/Vienna', 'at-vienna at-salzburg'),
  ('Europe/Vilnius', 'lt-vilnius'),
  ('Europe/Volgograd', 'ru-volgograd'),
  ('Europe/Warsaw', 'pl-warsaw pl-wroclaw pl-krakow pl-odz pl-poznan'),
  ('Europe/Zagreb', 'hr-dubrovnik hr-zagreb'),
  ('Europe/Zurich', 'ch-zurich ch-geneva ch-interlaken ch-basel ch-bern'),
  ('Indian/Antananarivo', 'mg-antananarivo'),
  ('Indian/Christmas', 'cx-flying-fish-cove'),
  ('Indian/Cocos', 'cc-west-island'),
  ('Indian/Comoro', 'km-moroni'),
  ('Indian/Mahe', 'sc-victoria'),
  ('Indian/Maldives', 'mv-male'),
  ('Indian/Mauritius', 'mu-port-louis'),
  ('Indian/Mayotte', 'yt-mamoudzou'),
  ('Indian/Reunion', 're-saint-denis'),
  ('Pacific/Apia', 'ws-apia'),
  ('Pacific/Auckland', 'nz-auckland nz-christchurch nz-wellington nz-queenstown nz-tauranga nz-hamilton'),
  ('Pacific/Efate', 'vu-port-vila'),
  ('Pacific/Fakaofo', 'tk-atafu-village'),
  ('Pacific/Fiji', 'fj-suva'),
  ('Pacific/Funafuti', 'tv-funafuti'),
  ('Pacific/Guadalcanal', 'sb-honiara'),
  ('Pacific/Guam', 'gu-guam'),
  ('Pacific/Honolulu', 'us-honolulu'),
  ('Pacific/Majuro', 'mh-majuro'),
  ('Pacific/Nauru', 'nr-yaren'),
  ('Pacific/Niue', 'nu-alofi'),
  ('Pacific/Norfolk', 'nf-kingston'),
  ('Pacific/Noumea', 'nc-noumea'),
  ('Pacific/Pago_Pago', 'as-pago-pago'),
  ('Pacific/Palau', 'pw-ngerulmud'),
  ('Pacific/Pohnpei', 'fm-palikir'),
  ('Pacific/Port_Moresby', 'pg-port-moresby'),
  ('Pacific/Rarotonga', 'ck-avarua'),
  ('Pacific/Saipan', 'mp-saipan'),
  ('Pacific/Tahiti', 'pf-papeete'),
  ('Pacific/Tarawa', 'ki-tarawa'),
  ('Pacific/Tongatapu', 'to-nukualofa'),
  ('Pacific/Wallis', 'wf-mata-utu'))
INSERT INTO trips (user_id, region_id, first_day, last_day, starts_at, ends_at, created_at)
SELECT user_id, trip ->> 'regionId', (trip ->> 'from')::date, (trip ->> 'to')::date,
  (trip ->> 'from')::timestamp AT TIME ZONE coalesce(known.name, 'UTC'),
  ((trip ->> 'to')::date + 1)::timestamp AT TIME ZONE coalesce(known.name, 'UTC'), now()
FROM whereabouts LEFT JOIN (
  SELECT name, string_to_table(region_ids, ' ') AS region_id FROM zones WHERE name IN (SELECT name FROM pg_timezone_names)
) known ON known.region_id = trip ->> 'regionId'
WHERE trip ->> 'regionId' IS NOT NULL;--> statement-breakpoint
UPDATE lounges SET private_through_seq = rooms.last_seq FROM rooms WHERE rooms.id = lounges.room_id;--> statement-breakpoint
-- Those who are in a lounge without dates have 14 days from the upgrade to look in.
INSERT INTO lounge_stays (user_id, room_id, region_id, seen_at, ends_at, end_reason)
SELECT room_members.user_id, lounges.room_id, lounges.region_id, now(),
  coalesce(departures.leave_at, now() + interval '14 days'),
  CASE WHEN departures.leave_at IS NULL THEN 'away' ELSE 'tripEnded' END
FROM lounges JOIN room_members ON room_members.room_id = lounges.room_id
  LEFT JOIN departures ON departures.user_id = room_members.user_id AND departures.region_id = lounges.region_id;--> statement-breakpoint
DROP TABLE "departures";--> statement-breakpoint
ALTER TABLE "users" DROP COLUMN "status";--> statement-breakpoint
ALTER TABLE "whereabouts" DROP COLUMN "trip", DROP COLUMN "move_month";
