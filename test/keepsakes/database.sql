SET client_encoding = 'UTF8';
SET standard_conforming_strings = on;
SELECT pg_catalog.set_config('search_path', '', false);
SET check_function_bodies = false;
SET xmloption = content;
SET client_min_messages = warning;
SET row_security = off;
CREATE SCHEMA pgboss;
CREATE TYPE pgboss.job_state AS ENUM (
    'created',
    'retry',
    'active',
    'completed',
    'cancelled',
    'failed'
);
CREATE FUNCTION pgboss.create_queue(queue_name text, options json) RETURNS void
    LANGUAGE plpgsql
    AS $_$
    DECLARE
      table_name varchar := 'j' || encode(sha224(queue_name::bytea), 'hex');
      queue_created_on timestamptz;
    BEGIN
      WITH q as (
      INSERT INTO pgboss.queue (
        name,
        policy,
        retry_limit,
        retry_delay,
        retry_backoff,
        expire_seconds,
        retention_minutes,
        dead_letter,
        partition_name
      )
      VALUES (
        queue_name,
        options->>'policy',
        (options->>'retryLimit')::int,
        (options->>'retryDelay')::int,
        (options->>'retryBackoff')::bool,
        (options->>'expireInSeconds')::int,
        (options->>'retentionMinutes')::int,
        options->>'deadLetter',
        table_name
      )
      ON CONFLICT DO NOTHING
      RETURNING created_on
      )
      SELECT created_on into queue_created_on from q;
      IF queue_created_on IS NULL THEN
        RETURN;
      END IF;
      EXECUTE format('CREATE TABLE pgboss.%I (LIKE pgboss.job INCLUDING DEFAULTS)', table_name);
      EXECUTE format('ALTER TABLE pgboss.%1$I ADD PRIMARY KEY (name, id)', table_name);
      EXECUTE format('ALTER TABLE pgboss.%1$I ADD CONSTRAINT q_fkey FOREIGN KEY (name) REFERENCES pgboss.queue (name) ON DELETE RESTRICT DEFERRABLE INITIALLY DEFERRED', table_name);
      EXECUTE format('ALTER TABLE pgboss.%1$I ADD CONSTRAINT dlq_fkey FOREIGN KEY (dead_letter) REFERENCES pgboss.queue (name) ON DELETE RESTRICT DEFERRABLE INITIALLY DEFERRED', table_name);
      EXECUTE format('CREATE UNIQUE INDEX %1$s_i1 ON pgboss.%1$I (name, COALESCE(singleton_key, '''')) WHERE state = ''created'' AND policy = ''short''', table_name);
      EXECUTE format('CREATE UNIQUE INDEX %1$s_i2 ON pgboss.%1$I (name, COALESCE(singleton_key, '''')) WHERE state = ''active'' AND policy = ''singleton''', table_name);
      EXECUTE format('CREATE UNIQUE INDEX %1$s_i3 ON pgboss.%1$I (name, state, COALESCE(singleton_key, '''')) WHERE state <= ''active'' AND policy = ''stately''', table_name);
      EXECUTE format('CREATE UNIQUE INDEX %1$s_i4 ON pgboss.%1$I (name, singleton_on, COALESCE(singleton_key, '''')) WHERE state <> ''cancelled'' AND singleton_on IS NOT NULL', table_name);
      EXECUTE format('CREATE INDEX %1$s_i5 ON pgboss.%1$I (name, start_after) INCLUDE (priority, created_on, id) WHERE state < ''active''', table_name);
      EXECUTE format('ALTER TABLE pgboss.%I ADD CONSTRAINT cjc CHECK (name=%L)', table_name, queue_name);
      EXECUTE format('ALTER TABLE pgboss.job ATTACH PARTITION pgboss.%I FOR VALUES IN (%L)', table_name, queue_name);
    END;
    $_$;
CREATE FUNCTION pgboss.delete_queue(queue_name text) RETURNS void
    LANGUAGE plpgsql
    AS $$
    DECLARE
      table_name varchar;
    BEGIN
      WITH deleted as (
        DELETE FROM pgboss.queue
        WHERE name = queue_name
        RETURNING partition_name
      )
      SELECT partition_name from deleted INTO table_name;
      EXECUTE format('DROP TABLE IF EXISTS pgboss.%I', table_name);
    END;
    $$;
CREATE FUNCTION public.refuse_ledger_change() RETURNS trigger
    LANGUAGE plpgsql
    AS $$begin raise exception 'The ledger is append-only'; end$$;
CREATE FUNCTION public.search_key(typed text) RETURNS text
    LANGUAGE sql IMMUTABLE PARALLEL SAFE
    RETURN regexp_replace(lower(NORMALIZE(typed, NFKD)), '[^a-z0-9]'::text, ''::text, 'g'::text);
SET default_tablespace = '';
SET default_table_access_method = heap;
CREATE TABLE pgboss.archive (
    id uuid NOT NULL,
    name text NOT NULL,
    priority integer NOT NULL,
    data jsonb,
    state pgboss.job_state NOT NULL,
    retry_limit integer NOT NULL,
    retry_count integer NOT NULL,
    retry_delay integer NOT NULL,
    retry_backoff boolean NOT NULL,
    start_after timestamp with time zone NOT NULL,
    started_on timestamp with time zone,
    singleton_key text,
    singleton_on timestamp without time zone,
    expire_in interval NOT NULL,
    created_on timestamp with time zone NOT NULL,
    completed_on timestamp with time zone,
    keep_until timestamp with time zone NOT NULL,
    output jsonb,
    dead_letter text,
    policy text,
    archived_on timestamp with time zone DEFAULT now() NOT NULL
);
CREATE TABLE pgboss.job (
    id uuid DEFAULT gen_random_uuid() NOT NULL,
    name text NOT NULL,
    priority integer DEFAULT 0 NOT NULL,
    data jsonb,
    state pgboss.job_state DEFAULT 'created'::pgboss.job_state NOT NULL,
    retry_limit integer DEFAULT 2 NOT NULL,
    retry_count integer DEFAULT 0 NOT NULL,
    retry_delay integer DEFAULT 0 NOT NULL,
    retry_backoff boolean DEFAULT false NOT NULL,
    start_after timestamp with time zone DEFAULT now() NOT NULL,
    started_on timestamp with time zone,
    singleton_key text,
    singleton_on timestamp without time zone,
    expire_in interval DEFAULT '00:15:00'::interval NOT NULL,
    created_on timestamp with time zone DEFAULT now() NOT NULL,
    completed_on timestamp with time zone,
    keep_until timestamp with time zone DEFAULT (now() + '14 days'::interval) NOT NULL,
    output jsonb,
    dead_letter text,
    policy text
)
PARTITION BY LIST (name);
CREATE TABLE pgboss.j41d4be110abafd3ae3a96e3a8f6211207c9ad34052d245fb3f71858e (
    id uuid DEFAULT gen_random_uuid() NOT NULL,
    name text NOT NULL,
    priority integer DEFAULT 0 NOT NULL,
    data jsonb,
    state pgboss.job_state DEFAULT 'created'::pgboss.job_state NOT NULL,
    retry_limit integer DEFAULT 2 NOT NULL,
    retry_count integer DEFAULT 0 NOT NULL,
    retry_delay integer DEFAULT 0 NOT NULL,
    retry_backoff boolean DEFAULT false NOT NULL,
    start_after timestamp with time zone DEFAULT now() NOT NULL,
    started_on timestamp with time zone,
    singleton_key text,
    singleton_on timestamp without time zone,
    expire_in interval DEFAULT '00:15:00'::interval NOT NULL,
    created_on timestamp with time zone DEFAULT now() NOT NULL,
    completed_on timestamp with time zone,
    keep_until timestamp with time zone DEFAULT (now() + '14 days'::interval) NOT NULL,
    output jsonb,
    dead_letter text,
    policy text,
    CONSTRAINT cjc CHECK ((name = 'urgent'::text))
);
CREATE TABLE pgboss.j6405009f7c46bde42cb726528becd0cc6a8591ec8507653bd3b1b1e9 (
    id uuid DEFAULT gen_random_uuid() NOT NULL,
    name text NOT NULL,
    priority integer DEFAULT 0 NOT NULL,
    data jsonb,
    state pgboss.job_state DEFAULT 'created'::pgboss.job_state NOT NULL,
    retry_limit integer DEFAULT 2 NOT NULL,
    retry_count integer DEFAULT 0 NOT NULL,
    retry_delay integer DEFAULT 0 NOT NULL,
    retry_backoff boolean DEFAULT false NOT NULL,
    start_after timestamp with time zone DEFAULT now() NOT NULL,
    started_on timestamp with time zone,
    singleton_key text,
    singleton_on timestamp without time zone,
    expire_in interval DEFAULT '00:15:00'::interval NOT NULL,
    created_on timestamp with time zone DEFAULT now() NOT NULL,
    completed_on timestamp with time zone,
    keep_until timestamp with time zone DEFAULT (now() + '14 days'::interval) NOT NULL,
    output jsonb,
    dead_letter text,
    policy text,
    CONSTRAINT cjc CHECK ((name = 'payments'::text))
);
CREATE TABLE pgboss.j9d325a517e583fa73d6239797f0e1366e0eb6de632d3987be5007942 (
    id uuid DEFAULT gen_random_uuid() NOT NULL,
    name text NOT NULL,
    priority integer DEFAULT 0 NOT NULL,
    data jsonb,
    state pgboss.job_state DEFAULT 'created'::pgboss.job_state NOT NULL,
    retry_limit integer DEFAULT 2 NOT NULL,
    retry_count integer DEFAULT 0 NOT NULL,
    retry_delay integer DEFAULT 0 NOT NULL,
    retry_backoff boolean DEFAULT false NOT NULL,
    start_after timestamp with time zone DEFAULT now() NOT NULL,
    started_on timestamp with time zone,
    singleton_key text,
    singleton_on timestamp without time zone,
    expire_in interval DEFAULT '00:15:00'::interval NOT NULL,
    created_on timestamp with time zone DEFAULT now() NOT NULL,
    completed_on timestamp with time zone,
    keep_until timestamp with time zone DEFAULT (now() + '14 days'::interval) NOT NULL,
    output jsonb,
    dead_letter text,
    policy text,
    CONSTRAINT cjc CHECK ((name = 'mail'::text))
);
CREATE TABLE pgboss.jd96e6d5712896fb82218e0e85e7311302969a096f38ee2ce33d48e9e (
    id uuid DEFAULT gen_random_uuid() NOT NULL,
    name text NOT NULL,
    priority integer DEFAULT 0 NOT NULL,
    data jsonb,
    state pgboss.job_state DEFAULT 'created'::pgboss.job_state NOT NULL,
    retry_limit integer DEFAULT 2 NOT NULL,
    retry_count integer DEFAULT 0 NOT NULL,
    retry_delay integer DEFAULT 0 NOT NULL,
    retry_backoff boolean DEFAULT false NOT NULL,
    start_after timestamp with time zone DEFAULT now() NOT NULL,
    started_on timestamp with time zone,
    singleton_key text,
    singleton_on timestamp without time zone,
    expire_in interval DEFAULT '00:15:00'::interval NOT NULL,
    created_on timestamp with time zone DEFAULT now() NOT NULL,
    completed_on timestamp with time zone,
    keep_until timestamp with time zone DEFAULT (now() + '14 days'::interval) NOT NULL,
    output jsonb,
    dead_letter text,
    policy text,
    CONSTRAINT cjc CHECK ((name = 'texts'::text))
);
CREATE TABLE pgboss.queue (
    name text NOT NULL,
    policy text,
    retry_limit integer,
    retry_delay integer,
    retry_backoff boolean,
    expire_seconds integer,
    retention_minutes integer,
    dead_letter text,
    partition_name text,
    created_on timestamp with time zone DEFAULT now() NOT NULL,
    updated_on timestamp with time zone DEFAULT now() NOT NULL
);
CREATE TABLE pgboss.schedule (
    name text NOT NULL,
    cron text NOT NULL,
    timezone text,
    data jsonb,
    options jsonb,
    created_on timestamp with time zone DEFAULT now() NOT NULL,
    updated_on timestamp with time zone DEFAULT now() NOT NULL
);
CREATE TABLE pgboss.subscription (
    event text NOT NULL,
    name text NOT NULL,
    created_on timestamp with time zone DEFAULT now() NOT NULL,
    updated_on timestamp with time zone DEFAULT now() NOT NULL
);
CREATE TABLE pgboss.version (
    version integer NOT NULL,
    maintained_on timestamp with time zone,
    cron_on timestamp with time zone,
    monitored_on timestamp with time zone
);
CREATE TABLE public.audit_entries (
    id uuid NOT NULL,
    serial bigint NOT NULL,
    operator_id uuid NOT NULL,
    action text NOT NULL,
    subject_id uuid,
    details json NOT NULL,
    confirmed boolean NOT NULL,
    at timestamp with time zone NOT NULL
);
ALTER TABLE public.audit_entries ALTER COLUMN serial ADD GENERATED ALWAYS AS IDENTITY (
    SEQUENCE NAME public.audit_entries_serial_seq
    START WITH 1
    INCREMENT BY 1
    NO MINVALUE
    NO MAXVALUE
    CACHE 1
);
CREATE TABLE public.boundary_uploads (
    id uuid NOT NULL,
    boundary jsonb NOT NULL,
    uploaded_at timestamp with time zone NOT NULL
);
CREATE TABLE public.cities (
    id uuid NOT NULL,
    name text NOT NULL,
    boundary jsonb NOT NULL,
    timezone text NOT NULL,
    active boolean NOT NULL,
    payment_kinds text[] NOT NULL,
    safety_notice jsonb,
    traffic_factors double precision[] NOT NULL,
    CONSTRAINT cities_traffic_factors_check CHECK ((cardinality(traffic_factors) = 24))
);
CREATE TABLE public.company_accounts (
    id uuid NOT NULL,
    name text NOT NULL,
    created_at timestamp with time zone NOT NULL
);
CREATE TABLE public.company_leads (
    id uuid NOT NULL,
    serial bigint NOT NULL,
    user_id uuid NOT NULL,
    company_name text NOT NULL,
    contact_name text NOT NULL,
    contact_email text NOT NULL,
    fleet_size integer NOT NULL,
    created_at timestamp with time zone NOT NULL
);
ALTER TABLE public.company_leads ALTER COLUMN serial ADD GENERATED ALWAYS AS IDENTITY (
    SEQUENCE NAME public.company_leads_serial_seq
    START WITH 1
    INCREMENT BY 1
    NO MINVALUE
    NO MAXVALUE
    CACHE 1
);
CREATE TABLE public.corners (
    map_id text NOT NULL,
    street_id integer NOT NULL,
    cross_id integer NOT NULL,
    spot point NOT NULL,
    neighbourhood text,
    signposted boolean NOT NULL
);
CREATE TABLE public.deposits (
    id uuid NOT NULL,
    fingerprint text NOT NULL,
    date date NOT NULL,
    reference text,
    amount integer NOT NULL,
    description text NOT NULL,
    status text NOT NULL,
    trip_id uuid,
    created_at timestamp with time zone NOT NULL,
    CONSTRAINT deposits_amount_check CHECK ((amount > 0))
);
CREATE TABLE public.driver_positions (
    driver_id uuid NOT NULL,
    lat double precision NOT NULL,
    lng double precision NOT NULL,
    heading integer NOT NULL,
    at timestamp with time zone NOT NULL,
    heard_at timestamp with time zone NOT NULL,
    lat_cell double precision GENERATED ALWAYS AS (floor((lat * (100)::double precision))) STORED,
    lng_cell double precision GENERATED ALWAYS AS (floor((lng * (100)::double precision))) STORED
)
WITH (fillfactor='40');
CREATE TABLE public.drivers (
    id uuid NOT NULL,
    name text NOT NULL,
    phone text NOT NULL,
    photo_url text NOT NULL,
    rating double precision NOT NULL,
    vehicle_make text NOT NULL,
    vehicle_color text NOT NULL,
    plate text NOT NULL,
    vehicle_type_id uuid NOT NULL,
    token_hash text,
    online boolean DEFAULT false NOT NULL,
    suspended boolean DEFAULT false NOT NULL
);
CREATE TABLE public.dues (
    trip_id uuid NOT NULL,
    user_id uuid NOT NULL,
    phone_hash text,
    amount integer NOT NULL,
    state text NOT NULL,
    reference text NOT NULL,
    late_on date NOT NULL,
    created_at timestamp with time zone NOT NULL,
    CONSTRAINT dues_amount_check CHECK ((amount >= 0))
);
CREATE TABLE public.emergency_contacts (
    id uuid NOT NULL,
    user_id uuid NOT NULL,
    name text NOT NULL,
    phone text NOT NULL,
    created_at timestamp with time zone NOT NULL
);
CREATE TABLE public.holds (
    id uuid NOT NULL,
    pays_for uuid NOT NULL,
    method_id uuid NOT NULL,
    trip_id uuid,
    amount integer NOT NULL,
    state text NOT NULL,
    order_id text,
    return_url text NOT NULL,
    approval_url text,
    approval_ends_at timestamp with time zone,
    step_key uuid,
    step_amount integer NOT NULL,
    review_at timestamp with time zone,
    phone_hash text,
    CONSTRAINT holds_check CHECK ((step_amount <= amount))
);
CREATE TABLE public.houses (
    map_id text NOT NULL,
    street_id integer NOT NULL,
    number integer NOT NULL,
    spot point NOT NULL,
    neighbourhood text
);
CREATE TABLE public.ledger_entries (
    id uuid NOT NULL,
    serial bigint NOT NULL,
    trip_id uuid,
    hold_id uuid,
    method_id uuid,
    kind text NOT NULL,
    amount integer NOT NULL,
    at timestamp with time zone NOT NULL,
    CONSTRAINT ledger_entries_amount_check CHECK ((amount > 0))
);
ALTER TABLE public.ledger_entries ALTER COLUMN serial ADD GENERATED ALWAYS AS IDENTITY (
    SEQUENCE NAME public.ledger_entries_serial_seq
    START WITH 1
    INCREMENT BY 1
    NO MINVALUE
    NO MAXVALUE
    CACHE 1
);
CREATE TABLE public.map_imports (
    serial integer NOT NULL,
    id text NOT NULL,
    bounds jsonb NOT NULL
);
ALTER TABLE public.map_imports ALTER COLUMN serial ADD GENERATED ALWAYS AS IDENTITY (
    SEQUENCE NAME public.map_imports_serial_seq
    START WITH 1
    INCREMENT BY 1
    NO MINVALUE
    NO MAXVALUE
    CACHE 1
);
CREATE TABLE public.map_tiles (
    z integer NOT NULL,
    x integer NOT NULL,
    y integer NOT NULL,
    gzipped bytea NOT NULL
);
CREATE TABLE public.migrations (
    name text NOT NULL
);
CREATE TABLE public.offers (
    id uuid NOT NULL,
    trip_id uuid NOT NULL,
    driver_id uuid NOT NULL,
    status text NOT NULL,
    eta_s integer NOT NULL,
    created_at timestamp with time zone NOT NULL,
    expires_at timestamp with time zone NOT NULL
);
CREATE TABLE public.operator_sessions (
    token_hash text NOT NULL,
    operator_id uuid NOT NULL,
    expires_at timestamp with time zone NOT NULL
);
CREATE TABLE public.operators (
    id uuid NOT NULL,
    name text NOT NULL,
    email text NOT NULL,
    password_hash text
);
CREATE TABLE public.payment_methods (
    id uuid NOT NULL,
    user_id uuid NOT NULL,
    kind text NOT NULL,
    processor_token text,
    label text NOT NULL,
    last4 text,
    created_at timestamp with time zone NOT NULL,
    removed_at timestamp with time zone,
    company_account_id uuid
);
CREATE TABLE public.payment_setups (
    id uuid NOT NULL,
    user_id uuid NOT NULL,
    kind text NOT NULL,
    setup_token text,
    return_url text NOT NULL,
    expires_at timestamp with time zone NOT NULL
);
CREATE TABLE public.places (
    map_id text NOT NULL,
    id integer NOT NULL,
    kind text NOT NULL,
    name text NOT NULL,
    other_names text[] NOT NULL,
    kind_words text,
    prominence real NOT NULL,
    spot point NOT NULL,
    reach_m integer,
    street text,
    near text,
    neighbourhood text
);
CREATE TABLE public.quotas (
    key text NOT NULL,
    used integer NOT NULL,
    resets_at timestamp with time zone NOT NULL
);
CREATE TABLE public.quotes (
    id uuid NOT NULL,
    user_id uuid NOT NULL,
    city_id uuid NOT NULL,
    vehicle_type_id uuid NOT NULL,
    vehicle_type jsonb NOT NULL,
    pickup jsonb NOT NULL,
    dropoff jsonb NOT NULL,
    scheduled_for timestamp with time zone,
    utc_offset_min integer NOT NULL,
    polyline text NOT NULL,
    distance_m integer NOT NULL,
    duration_s integer NOT NULL,
    free_flow_s integer NOT NULL,
    tariff jsonb NOT NULL,
    fare integer NOT NULL,
    co2_offset_kg double precision NOT NULL,
    expires_at timestamp with time zone NOT NULL
);
CREATE TABLE public.safety_alerts (
    id uuid NOT NULL,
    trip_id uuid NOT NULL,
    kind text NOT NULL,
    raised_at timestamp with time zone NOT NULL,
    passenger_position jsonb,
    resolved_at timestamp with time zone,
    resolved_by text,
    resolution text
);
CREATE TABLE public.safety_choices (
    user_id uuid NOT NULL,
    boarding_pin boolean NOT NULL,
    auto_share text NOT NULL,
    auto_share_contact_ids uuid[] NOT NULL
);
CREATE TABLE public.saved_places (
    id uuid NOT NULL,
    user_id uuid NOT NULL,
    kind text NOT NULL,
    name text NOT NULL,
    point jsonb NOT NULL
);
CREATE TABLE public.share_links (
    id uuid NOT NULL,
    trip_id uuid NOT NULL,
    token_hash text NOT NULL,
    origin text NOT NULL,
    contact_id uuid,
    sent_to text,
    created_at timestamp with time zone NOT NULL,
    opened_at timestamp with time zone,
    expires_at timestamp with time zone,
    revoked boolean DEFAULT false NOT NULL,
    closed boolean DEFAULT false NOT NULL
);
CREATE TABLE public.sign_in_codes (
    phone_hash text NOT NULL,
    code_hash text NOT NULL,
    tries integer NOT NULL,
    expires_at timestamp with time zone NOT NULL
);
CREATE TABLE public.street_spots (
    map_id text NOT NULL,
    spot point NOT NULL
);
CREATE TABLE public.support_tickets (
    id uuid NOT NULL,
    number integer NOT NULL,
    user_id uuid NOT NULL,
    trip_id uuid,
    topic text NOT NULL,
    message text NOT NULL,
    status text NOT NULL,
    unmailed boolean DEFAULT true NOT NULL,
    created_at timestamp with time zone NOT NULL,
    updated_at timestamp with time zone NOT NULL
);
ALTER TABLE public.support_tickets ALTER COLUMN number ADD GENERATED ALWAYS AS IDENTITY (
    SEQUENCE NAME public.support_tickets_number_seq
    START WITH 1
    INCREMENT BY 1
    NO MINVALUE
    NO MAXVALUE
    CACHE 1
);
CREATE TABLE public.ticket_replies (
    id uuid NOT NULL,
    serial bigint NOT NULL,
    ticket_id uuid NOT NULL,
    author text NOT NULL,
    message text NOT NULL,
    created_at timestamp with time zone NOT NULL
);
ALTER TABLE public.ticket_replies ALTER COLUMN serial ADD GENERATED ALWAYS AS IDENTITY (
    SEQUENCE NAME public.ticket_replies_serial_seq
    START WITH 1
    INCREMENT BY 1
    NO MINVALUE
    NO MAXVALUE
    CACHE 1
);
CREATE TABLE public.trail_points (
    trip_id uuid NOT NULL,
    at timestamp with time zone NOT NULL,
    lat double precision NOT NULL,
    lng double precision NOT NULL,
    heading integer NOT NULL
);
CREATE TABLE public.trip_events (
    trip_id uuid NOT NULL,
    version integer NOT NULL,
    status text NOT NULL,
    actor text NOT NULL,
    driver_id uuid,
    note text,
    at timestamp with time zone NOT NULL
);
CREATE UNLOGGED TABLE public.trip_followers (
    id uuid NOT NULL,
    trip_id uuid NOT NULL,
    seen_at timestamp with time zone NOT NULL
);
CREATE TABLE public.trip_totals (
    user_id uuid NOT NULL,
    trips integer NOT NULL,
    co2_offset_kg numeric NOT NULL
);
CREATE TABLE public.trips (
    id uuid NOT NULL,
    serial bigint NOT NULL,
    quote_id uuid NOT NULL,
    user_id uuid NOT NULL,
    city_id uuid NOT NULL,
    vehicle_type_id uuid NOT NULL,
    vehicle_type jsonb NOT NULL,
    pickup jsonb NOT NULL,
    dropoff jsonb NOT NULL,
    scheduled_for timestamp with time zone,
    utc_offset_min integer NOT NULL,
    polyline text NOT NULL,
    distance_m integer NOT NULL,
    duration_s integer NOT NULL,
    free_flow_s integer NOT NULL,
    tariff jsonb NOT NULL,
    fare integer NOT NULL,
    co2_offset_kg double precision NOT NULL,
    status text NOT NULL,
    version integer NOT NULL,
    deadline_at timestamp with time zone,
    dispatch_at timestamp with time zone,
    payment_method_id uuid NOT NULL,
    payment_method jsonb NOT NULL,
    payment_status text NOT NULL,
    driver_id uuid,
    driver jsonb,
    leg jsonb,
    driver_cancellations integer DEFAULT 0 NOT NULL,
    music_preference text,
    parcel_recipient_name text,
    parcel_recipient_phone text,
    parcel_notes text,
    rating integer,
    comment text,
    cancel_reason text,
    cancel_fee integer DEFAULT 0 NOT NULL,
    requested_at timestamp with time zone NOT NULL,
    searching_at timestamp with time zone,
    driver_assigned_at timestamp with time zone,
    driver_arrived_at timestamp with time zone,
    in_progress_at timestamp with time zone,
    completed_at timestamp with time zone,
    ended_at timestamp with time zone,
    stalled_at timestamp with time zone,
    boarding_pin text,
    wrong_pins integer DEFAULT 0 NOT NULL,
    shared_at timestamp with time zone,
    check_in text,
    check_in_at timestamp with time zone,
    check_in_due_at timestamp with time zone,
    all_well_at timestamp with time zone,
    emergency_at timestamp with time zone,
    arrived_safely_at timestamp with time zone,
    arrival_due_at timestamp with time zone,
    final_position jsonb,
    CONSTRAINT trips_rating_check CHECK (((rating >= 1) AND (rating <= 5)))
);
ALTER TABLE public.trips ALTER COLUMN serial ADD GENERATED ALWAYS AS IDENTITY (
    SEQUENCE NAME public.trips_serial_seq
    START WITH 1
    INCREMENT BY 1
    NO MINVALUE
    NO MAXVALUE
    CACHE 1
);
CREATE TABLE public.users (
    id uuid NOT NULL,
    phone text,
    name text DEFAULT ''::text NOT NULL,
    email text,
    default_payment_method_id uuid,
    music_preference text,
    language text NOT NULL,
    company_account_id uuid,
    token_hash text,
    created_at timestamp with time zone NOT NULL,
    deleted_at timestamp with time zone,
    CONSTRAINT users_check CHECK (((phone IS NOT NULL) OR (deleted_at IS NOT NULL)))
);
CREATE TABLE public.vehicle_types (
    id uuid NOT NULL,
    city_id uuid NOT NULL,
    code text NOT NULL,
    label text NOT NULL,
    seats integer NOT NULL,
    base_fare integer NOT NULL,
    per_km integer NOT NULL,
    per_min integer NOT NULL,
    min_fare integer NOT NULL,
    co2_per_km double precision NOT NULL,
    active boolean NOT NULL,
    serial integer NOT NULL
);
ALTER TABLE public.vehicle_types ALTER COLUMN serial ADD GENERATED ALWAYS AS IDENTITY (
    SEQUENCE NAME public.vehicle_types_serial_seq
    START WITH 1
    INCREMENT BY 1
    NO MINVALUE
    NO MAXVALUE
    CACHE 1
);
ALTER TABLE ONLY pgboss.job ATTACH PARTITION pgboss.j41d4be110abafd3ae3a96e3a8f6211207c9ad34052d245fb3f71858e FOR VALUES IN ('urgent');
ALTER TABLE ONLY pgboss.job ATTACH PARTITION pgboss.j6405009f7c46bde42cb726528becd0cc6a8591ec8507653bd3b1b1e9 FOR VALUES IN ('payments');
ALTER TABLE ONLY pgboss.job ATTACH PARTITION pgboss.j9d325a517e583fa73d6239797f0e1366e0eb6de632d3987be5007942 FOR VALUES IN ('mail');
ALTER TABLE ONLY pgboss.job ATTACH PARTITION pgboss.jd96e6d5712896fb82218e0e85e7311302969a096f38ee2ce33d48e9e FOR VALUES IN ('texts');
INSERT INTO pgboss.j9d325a517e583fa73d6239797f0e1366e0eb6de632d3987be5007942 VALUES ('22648aed-f4f2-49c2-923f-e6feee19be9f', 'mail', 0, '{"args": {"replyId": "7832e8a2-a448-458e-836b-a93ee311877b"}, "name": "ticket-reply-mail"}', 'retry', 17, 0, 1, true, '2027-01-07 23:29:18.768597+00', '2027-01-07 23:29:17.362663+00', NULL, NULL, '00:01:00', '2027-01-07 23:29:17.314011+00', NULL, '2027-01-21 23:29:17.314011+00', NULL, NULL, 'standard');
INSERT INTO pgboss.queue VALUES ('urgent', 'standard', NULL, NULL, NULL, NULL, NULL, NULL, 'j41d4be110abafd3ae3a96e3a8f6211207c9ad34052d245fb3f71858e', '2027-01-07 23:29:01.42168+00', '2027-01-07 23:29:01.42168+00');
INSERT INTO pgboss.queue VALUES ('texts', 'standard', NULL, NULL, NULL, NULL, NULL, NULL, 'jd96e6d5712896fb82218e0e85e7311302969a096f38ee2ce33d48e9e', '2027-01-07 23:29:01.455068+00', '2027-01-07 23:29:01.455068+00');
INSERT INTO pgboss.queue VALUES ('mail', 'standard', NULL, NULL, NULL, NULL, NULL, NULL, 'j9d325a517e583fa73d6239797f0e1366e0eb6de632d3987be5007942', '2027-01-07 23:29:01.477032+00', '2027-01-07 23:29:01.477032+00');
INSERT INTO pgboss.queue VALUES ('payments', 'standard', NULL, NULL, NULL, NULL, NULL, NULL, 'j6405009f7c46bde42cb726528becd0cc6a8591ec8507653bd3b1b1e9', '2027-01-07 23:29:01.498956+00', '2027-01-07 23:29:01.498956+00');
INSERT INTO pgboss.version VALUES (24, '2027-01-07 23:29:16.429535+00', NULL, NULL);
INSERT INTO public.audit_entries OVERRIDING SYSTEM VALUE VALUES ('386db576-211a-45b1-a0c0-6fd4c0f3bbff', 1, 'd8294320-005f-48fe-be92-d6a86240c267', 'addCompany', 'fba22582-83bc-4120-aba3-3ad14e5e68f9', '{"name":"Textiles Maguey"}', true, '2027-01-07 23:29:03.353+00');
INSERT INTO public.audit_entries OVERRIDING SYSTEM VALUE VALUES ('65584b46-a517-4660-bab1-94804d1fdc30', 2, 'd8294320-005f-48fe-be92-d6a86240c267', 'linkEmployee', 'fba22582-83bc-4120-aba3-3ad14e5e68f9', '{"userId":"58a2f92a-d0cd-4065-be9c-3019c2915739"}', true, '2027-01-07 23:29:03.438+00');
INSERT INTO public.audit_entries OVERRIDING SYSTEM VALUE VALUES ('05b22d3c-d9c6-427d-a247-eea81dac956e', 3, 'd8294320-005f-48fe-be92-d6a86240c267', 'applyStatement', NULL, '{"matched":0,"amount":0,"reaches":"2027-01-07"}', true, '2027-01-07 23:29:15.235+00');
INSERT INTO public.audit_entries OVERRIDING SYSTEM VALUE VALUES ('5123ef29-c32c-444b-8fa6-ab151c9405db', 4, 'd8294320-005f-48fe-be92-d6a86240c267', 'addOperator', '4d150948-caa7-49d5-a82d-76514770a1fc', '{"name":"Iván Ruiz","email":"ivan@ohtli.example"}', true, '2027-01-07 23:29:15.57+00');
INSERT INTO public.boundary_uploads VALUES ('74a0e684-27a4-40ed-922a-3db11d1aada4', '{"type": "MultiPolygon", "coordinates": [[[[-99.2601, 19.318399999999997], [-99.0601, 19.318399999999997], [-99.0601, 19.5184], [-99.2601, 19.5184], [-99.2601, 19.318399999999997]]]]}', '2027-01-07 23:29:15.498+00');
INSERT INTO public.cities VALUES ('27e3ff5b-0a32-4c53-935c-040358c40726', 'Ciudad de México', '{"type": "Polygon", "coordinates": [[[-99.3, 19.25], [-99, 19.25], [-99, 19.55], [-99.3, 19.55], [-99.3, 19.25]]]}', 'America/Mexico_City', true, '{card,cash,paypal,transfer,corporate}', NULL, '{2.5,2.5,2.5,2.5,2.5,2.5,2.5,2.5,2.5,2.5,2.5,2.5,2.5,2.5,2.5,2.5,2.5,2.5,2.5,2.5,2.5,2.5,2.5,2.5}');
INSERT INTO public.cities VALUES ('4a97b8d5-6060-467b-ade1-4afbad71eb51', 'Guadalajara', '{"type": "Polygon", "coordinates": [[[-103.55, 20.58], [-103.25, 20.58], [-103.25, 20.85], [-103.55, 20.85], [-103.55, 20.58]]]}', 'America/Mexico_City', true, '{card,cash,paypal,transfer,corporate}', NULL, '{2.5,2.5,2.5,2.5,2.5,2.5,2.5,2.5,2.5,2.5,2.5,2.5,2.5,2.5,2.5,2.5,2.5,2.5,2.5,2.5,2.5,2.5,2.5,2.5}');
INSERT INTO public.company_accounts VALUES ('cba00375-3278-49ab-a817-accf4478d8e1', 'Grupo Nopal', '2027-01-07 23:29:01.883+00');
INSERT INTO public.company_accounts VALUES ('fba22582-83bc-4120-aba3-3ad14e5e68f9', 'Textiles Maguey', '2027-01-07 23:29:03.369+00');
INSERT INTO public.company_leads OVERRIDING SYSTEM VALUE VALUES ('a5733dce-e19d-4fe7-a283-a00467c8ca70', 1, '58a2f92a-d0cd-4065-be9c-3019c2915739', 'Panadería Sol', 'Luz Ibarra', 'luz@ohtli.example', 12, '2027-01-07 23:29:15.176+00');
INSERT INTO public.corners VALUES ('b58c2815c3564901', 0, 53, '(-99.103,19.37)', NULL, true);
INSERT INTO public.deposits VALUES ('ac62667c-0af5-4aba-982f-685d86023b2d', '2027-01-07 9999999 5000 1', '2027-01-07', '9999999', 5000, 'SPEI RECIBIDO', 'unknown_reference', NULL, '2027-01-07 23:29:15.374+00');
INSERT INTO public.driver_positions VALUES ('c543356d-d61e-44c4-8be5-f84862262cf9', 19.4184, -99.1601, 0, '2027-01-07 23:29:14.452+00', '2027-01-07 23:29:14.452+00', DEFAULT, DEFAULT);
INSERT INTO public.driver_positions VALUES ('e2a59925-ebb7-4b28-b45f-7c1422d39d7d', 19.4184, -99.1601, 0, '2027-01-07 23:29:17.233+00', '2027-01-07 23:29:17.233+00', DEFAULT, DEFAULT);
INSERT INTO public.drivers VALUES ('c543356d-d61e-44c4-8be5-f84862262cf9', 'Rocío Hernández', '+525536081079', 'http://localhost:36321/dev/portraits/00000000-0000-4000-8000-000000000000.svg', 4.9, 'Nissan Versa', 'gris', 'A12-BCD', '31b51f91-fbcd-4a4c-845f-8bea9d028479', 'i0uLQRe4PammiChhiva4dD-OBtfoYLWT1_diA4eXRMs', true, false);
INSERT INTO public.drivers VALUES ('e2a59925-ebb7-4b28-b45f-7c1422d39d7d', 'Rocío Hernández', '+525541067089', 'http://localhost:36321/dev/portraits/00000000-0000-4000-8000-000000000000.svg', 4.9, 'Nissan Versa', 'gris', 'A12-BCD', '7b2fbad9-ca5b-4087-bcff-31553d6bead5', 'qS59puomRg5o7qIi5piUCrF56E5Md6PyxGcU_okJ5us', true, false);
INSERT INTO public.dues VALUES ('8ac43650-6cb2-4f2b-923c-34f49b1317ce', '58a2f92a-d0cd-4065-be9c-3019c2915739', NULL, 7000, 'expected', '5018890', '2027-01-09', '2027-01-07 23:29:10.434+00');
INSERT INTO public.dues VALUES ('f2ac4c04-29cb-4566-b3f0-be73a16252c6', '58a2f92a-d0cd-4065-be9c-3019c2915739', NULL, 7000, 'owed', '4980176', '2027-01-09', '2027-01-07 23:29:12.197+00');
INSERT INTO public.emergency_contacts VALUES ('86896cc3-5899-4520-bae8-ee1f15cb5e67', '58a2f92a-d0cd-4065-be9c-3019c2915739', 'Tía Chela', '+525521681384', '2027-01-07 23:29:02.888+00');
INSERT INTO public.holds VALUES ('a253cc39-57c3-43d4-b2b4-a55d3d708b6c', '5de4c65c-3222-45dc-b231-dcd56e845591', '1972a87f-345a-4d79-a258-1849426e4387', '028932ce-f205-4203-ae3f-e01bd5970b5a', 7000, 'captured', '33A9E8C3DA2B6EDCB', 'ohtli://payment', NULL, NULL, NULL, 7000, NULL, NULL);
INSERT INTO public.holds VALUES ('ef876779-ccee-4d6e-99d5-9c348492bac6', '3476859c-ab9b-4ec7-9bdf-df561ed5e94b', '57d78f80-9b61-4ded-b323-0187bab87d6c', 'f2ac4c04-29cb-4566-b3f0-be73a16252c6', 7000, 'released', '49230E580A26E757C', 'ohtli://payment', NULL, NULL, NULL, 7000, NULL, NULL);
INSERT INTO public.holds VALUES ('2969457e-14f3-4ee9-a402-b8a72b00273b', 'dca775d0-8f9f-450a-87ed-a6c67711413d', '1972a87f-345a-4d79-a258-1849426e4387', '18d3ae00-fbf4-439a-83db-51ada590f60e', 7000, 'held', '73FAF29A4AB49B929', 'ohtli://payment', NULL, NULL, NULL, 0, NULL, NULL);
INSERT INTO public.holds VALUES ('be7e2164-2b5a-46b5-8b1e-0b79d5f779cf', 'ff5505a6-897f-4144-9137-9ff9794ed928', '1972a87f-345a-4d79-a258-1849426e4387', '0c755018-5bda-435d-b634-80e2901a9bd8', 7000, 'held', '7F5D4F6F78092956B', 'ohtli://payment', NULL, NULL, NULL, 0, NULL, NULL);
INSERT INTO public.houses VALUES ('b58c2815c3564901', 0, 12, '(-99.1775,19.4203)', 'Condesa');
INSERT INTO public.ledger_entries OVERRIDING SYSTEM VALUE VALUES ('3d20f795-3776-424c-889b-6b75003b91bc', 1, '028932ce-f205-4203-ae3f-e01bd5970b5a', 'a253cc39-57c3-43d4-b2b4-a55d3d708b6c', '1972a87f-345a-4d79-a258-1849426e4387', 'held', 7000, '2027-01-07 23:29:05.308+00');
INSERT INTO public.ledger_entries OVERRIDING SYSTEM VALUE VALUES ('b35d367b-d225-4b60-abd7-9987b127384d', 2, '028932ce-f205-4203-ae3f-e01bd5970b5a', 'a253cc39-57c3-43d4-b2b4-a55d3d708b6c', '1972a87f-345a-4d79-a258-1849426e4387', 'charged', 7000, '2027-01-07 23:29:06.548+00');
INSERT INTO public.ledger_entries OVERRIDING SYSTEM VALUE VALUES ('32454b95-6626-4b8a-9894-b6c5abe2daff', 3, '1d3bdd2e-5c8b-4f16-8597-7e839d8c7798', NULL, '1b641dce-3838-40b1-a9ee-644f6e2ea7f7', 'billed', 7000, '2027-01-07 23:29:08.617+00');
INSERT INTO public.ledger_entries OVERRIDING SYSTEM VALUE VALUES ('00ddd589-b062-4749-8b3d-3d520d6eeeaf', 4, 'f2ac4c04-29cb-4566-b3f0-be73a16252c6', 'ef876779-ccee-4d6e-99d5-9c348492bac6', '57d78f80-9b61-4ded-b323-0187bab87d6c', 'held', 7000, '2027-01-07 23:29:11.349+00');
INSERT INTO public.ledger_entries OVERRIDING SYSTEM VALUE VALUES ('dd1a4bfc-e1f4-4d03-a13a-1be4009e6eac', 5, 'f2ac4c04-29cb-4566-b3f0-be73a16252c6', NULL, NULL, 'owed', 7000, '2027-01-07 23:29:12.209+00');
INSERT INTO public.ledger_entries OVERRIDING SYSTEM VALUE VALUES ('d6f6b55b-6bfc-4821-bea4-c640cf4856b4', 7, 'f2ac4c04-29cb-4566-b3f0-be73a16252c6', 'ef876779-ccee-4d6e-99d5-9c348492bac6', '57d78f80-9b61-4ded-b323-0187bab87d6c', 'released', 7000, '2027-01-07 23:29:12.475+00');
INSERT INTO public.ledger_entries OVERRIDING SYSTEM VALUE VALUES ('231c3561-e096-469b-98c9-68877f49a594', 8, '18d3ae00-fbf4-439a-83db-51ada590f60e', '2969457e-14f3-4ee9-a402-b8a72b00273b', '1972a87f-345a-4d79-a258-1849426e4387', 'held', 7000, '2027-01-07 23:29:13.298+00');
INSERT INTO public.ledger_entries OVERRIDING SYSTEM VALUE VALUES ('d60830b8-eb5d-4443-9358-9b1ac12d4b8d', 9, '0c755018-5bda-435d-b634-80e2901a9bd8', 'be7e2164-2b5a-46b5-8b1e-0b79d5f779cf', '1972a87f-345a-4d79-a258-1849426e4387', 'held', 7000, '2027-01-07 23:29:13.819+00');
INSERT INTO public.map_imports OVERRIDING SYSTEM VALUE VALUES (1, 'b58c2815c3564901', '[-103.396, 19.327, -99.057, 20.693]');
INSERT INTO public.map_tiles VALUES (8, 57, 114, '\x1f8b080000000000000335cf314ec33014c6f1244d283c6020800a160d9627ae51c1c282107081d7fa810caf36729aa8623187e8253a7384de8063b0233130204764fcffbee9137bcb0c0af484f5c5bb14df694cef50c72c0fca3c49d2f42453c39ddff300dbd53f651dfd9c05d8ed69d0d1d73840d253ded1e738c0a0a7a2a3950c5055227f31568bdce29cd4108a393e3baf8ea0bc447e438d52937c60e457b45127d6303b794bde3c6ed6decc9c3a85d1a4256b34ca6b5b37fe89ec826a79df78750c87fd7447ade36666361f36f295694d1d436a6279e3fc82c4fe32832dc62971fcfd07f2141d8515010000');
INSERT INTO public.migrations VALUES ('010-accounts');
INSERT INTO public.migrations VALUES ('020-cities');
INSERT INTO public.migrations VALUES ('030-map');
INSERT INTO public.migrations VALUES ('040-trips');
INSERT INTO public.migrations VALUES ('050-payments');
INSERT INTO public.migrations VALUES ('060-safety');
INSERT INTO public.migrations VALUES ('070-support');
INSERT INTO public.migrations VALUES ('071-saved-places');
INSERT INTO public.migrations VALUES ('072-history');
INSERT INTO public.migrations VALUES ('080-console');
INSERT INTO public.offers VALUES ('df140ac4-94af-46bc-9056-adb626f1200d', '028932ce-f205-4203-ae3f-e01bd5970b5a', 'c543356d-d61e-44c4-8be5-f84862262cf9', 'accepted', 0, '2027-01-07 23:29:05.528+00', '2027-01-07 23:29:20.528+00');
INSERT INTO public.offers VALUES ('0ec37333-d03e-46b0-b5e2-dc528c4db51c', '1d3bdd2e-5c8b-4f16-8597-7e839d8c7798', 'c543356d-d61e-44c4-8be5-f84862262cf9', 'accepted', 0, '2027-01-07 23:29:07.477+00', '2027-01-07 23:29:22.477+00');
INSERT INTO public.offers VALUES ('1cb593ae-9b5d-4659-9baf-d44a1db08f25', '8ac43650-6cb2-4f2b-923c-34f49b1317ce', 'c543356d-d61e-44c4-8be5-f84862262cf9', 'accepted', 0, '2027-01-07 23:29:09.662+00', '2027-01-07 23:29:24.662+00');
INSERT INTO public.offers VALUES ('72af75f0-5dac-4e15-bdf9-2d63ba9535a0', 'f2ac4c04-29cb-4566-b3f0-be73a16252c6', 'c543356d-d61e-44c4-8be5-f84862262cf9', 'accepted', 0, '2027-01-07 23:29:11.432+00', '2027-01-07 23:29:26.432+00');
INSERT INTO public.offers VALUES ('fd09117a-5d7f-4522-8c14-35fa4be6f2d2', '0c755018-5bda-435d-b634-80e2901a9bd8', 'c543356d-d61e-44c4-8be5-f84862262cf9', 'accepted', 0, '2027-01-07 23:29:13.897+00', '2027-01-07 23:29:28.897+00');
INSERT INTO public.offers VALUES ('70f1b3df-1383-4e59-8fc7-2876c975a291', '7085979d-3829-4a81-b386-116688952363', 'e2a59925-ebb7-4b28-b45f-7c1422d39d7d', 'open', 0, '2027-01-07 23:29:17.241+00', '2027-01-07 23:29:32.241+00');
INSERT INTO public.operator_sessions VALUES ('zLHfQs4XGsJFla6uwM-zI6yVH9P076k3mZBr9yPOTzU', 'd8294320-005f-48fe-be92-d6a86240c267', '2027-01-08 11:29:02.53+00');
INSERT INTO public.operators VALUES ('d8294320-005f-48fe-be92-d6a86240c267', 'Marta Solís', 'operador@ohtli.example', '$2b$04$xOltXcR81jKAotcOOsPPLO1fZOENz6X1MMcGFJugE1mn9gICwsUdm');
INSERT INTO public.operators VALUES ('4d150948-caa7-49d5-a82d-76514770a1fc', 'Iván Ruiz', 'ivan@ohtli.example', '$2b$12$XDswT42MYEeHUzOGCwn9yOj6gsqQw/Gyubc9KbLJmGeC7pF.ReJ5m');
INSERT INTO public.payment_methods VALUES ('4847e144-a765-406a-9d44-75d5f1730514', '02a6457f-15f8-4962-b39d-205fddd4eb26', 'cash', NULL, 'Efectivo', NULL, '2027-01-07 23:29:01.83+00', NULL, NULL);
INSERT INTO public.payment_methods VALUES ('eeb13439-f51c-477b-98d1-a8a326674939', '02a6457f-15f8-4962-b39d-205fddd4eb26', 'transfer', NULL, 'Transferencia', NULL, '2027-01-07 23:29:01.83+00', NULL, NULL);
INSERT INTO public.payment_methods VALUES ('8df751c4-701f-4568-93b0-593453844992', 'd92dbe3f-9e26-4d5d-a911-df9deb0d068c', 'cash', NULL, 'Efectivo', NULL, '2027-01-07 23:29:01.883+00', NULL, NULL);
INSERT INTO public.payment_methods VALUES ('ff6031b7-8978-4447-aab7-f499ab25f517', 'd92dbe3f-9e26-4d5d-a911-df9deb0d068c', 'transfer', NULL, 'Transferencia', NULL, '2027-01-07 23:29:01.883+00', NULL, NULL);
INSERT INTO public.payment_methods VALUES ('02f713ef-fe25-4663-9e24-70ddc5a67db6', 'd92dbe3f-9e26-4d5d-a911-df9deb0d068c', 'corporate', NULL, 'Grupo Nopal', NULL, '2027-01-07 23:29:01.956+00', NULL, 'cba00375-3278-49ab-a817-accf4478d8e1');
INSERT INTO public.payment_methods VALUES ('ab0c4b3b-3cff-459a-a341-e7161f63d789', '58a2f92a-d0cd-4065-be9c-3019c2915739', 'cash', NULL, 'Efectivo', NULL, '2027-01-07 23:29:02.749+00', NULL, NULL);
INSERT INTO public.payment_methods VALUES ('c9a8b18e-ed38-402b-8f61-6bc64efd7bbf', '58a2f92a-d0cd-4065-be9c-3019c2915739', 'transfer', NULL, 'Transferencia', NULL, '2027-01-07 23:29:02.749+00', NULL, NULL);
INSERT INTO public.payment_methods VALUES ('1972a87f-345a-4d79-a258-1849426e4387', '58a2f92a-d0cd-4065-be9c-3019c2915739', 'card', '581247b6-a1c8-4f23-b7e0-a63f96e1dfe4', 'Visa', '4242', '2027-01-07 23:29:03.247+00', NULL, NULL);
INSERT INTO public.payment_methods VALUES ('1b641dce-3838-40b1-a9ee-644f6e2ea7f7', '58a2f92a-d0cd-4065-be9c-3019c2915739', 'corporate', NULL, 'Textiles Maguey', NULL, '2027-01-07 23:29:03.549+00', NULL, 'fba22582-83bc-4120-aba3-3ad14e5e68f9');
INSERT INTO public.payment_methods VALUES ('57d78f80-9b61-4ded-b323-0187bab87d6c', '58a2f92a-d0cd-4065-be9c-3019c2915739', 'card', '65a3863f-70d8-41fb-992a-f93b5f808b12', 'Visa', '0341', '2027-01-07 23:29:11.055+00', NULL, NULL);
INSERT INTO public.payment_methods VALUES ('e34a74cb-3b19-48a8-bef7-865df6f6ce64', 'bfbe002e-0576-4b76-b93e-5bc510161201', 'cash', NULL, 'Efectivo', NULL, '2027-01-07 23:29:16.988+00', NULL, NULL);
INSERT INTO public.payment_methods VALUES ('0926c86f-9555-4920-8f68-93e69d15771b', 'bfbe002e-0576-4b76-b93e-5bc510161201', 'transfer', NULL, 'Transferencia', NULL, '2027-01-07 23:29:16.988+00', NULL, NULL);
INSERT INTO public.payment_setups VALUES ('694bc061-c3b0-4e5e-9566-a59fb322827b', '58a2f92a-d0cd-4065-be9c-3019c2915739', 'card', '6EA0D7A39FAC1E9A9', 'ohtli://payment', '2027-01-08 00:29:16.814+00');
INSERT INTO public.places VALUES ('b58c2815c3564901', 453, 'street', 'Calle 14', '{}', NULL, 0.4882166, '(-99.1210412,19.485776)', 935, NULL, 'Cali', NULL);
INSERT INTO public.quotas VALUES ('FWjA9rEdYxZNNNXrpz2ppqyqBkSVNOcbG6MlEu1O3aE', 0, '2027-01-07 23:44:02.484+00');
INSERT INTO public.quotas VALUES ('ggkqBb4Uova03qG7WDZN7QFWkQH6-PFON-XRjR2PPcY', 0, '2027-01-07 23:44:02.493+00');
INSERT INTO public.quotas VALUES ('QottdAJDVzFis9ajW6PQlKpipQutnKPiPBKED8jbLlo', 0, '2027-01-07 23:44:02.494+00');
INSERT INTO public.quotas VALUES ('5ursSPcnnK2ysCUoYVKSzssfmBU05d8fynpnxIDZE7I', 1, '2027-01-07 23:29:32.632+00');
INSERT INTO public.quotas VALUES ('ID-Dvk97FIxpL0bG_NGW9RZQVyNL7e4GRDkaqymOQic', 1, '2027-01-08 00:29:02.635+00');
INSERT INTO public.quotas VALUES ('E1SuBlHCSjHs3W0z688EPJ1r_PsFieKQjNuzWu5_IS4', 1, '2027-01-08 23:29:06.218+00');
INSERT INTO public.quotas VALUES ('kWPABQ_1L79h0qET_9iJZ_HMG1Sa8a6BZRM-1X-_F7Q', 1, '2027-01-08 23:29:08.068+00');
INSERT INTO public.quotas VALUES ('oLCLCUrHyjgWrZPEWkUBWSH3ZrqPzC30_7jOB1Cxbaw', 1, '2027-01-08 23:29:10.232+00');
INSERT INTO public.quotas VALUES ('bDT1JhGKE7ITw5ocM9iq3jjZlXt2JcPAOsTGjkHnBbE', 1, '2027-01-08 23:29:11.921+00');
INSERT INTO public.quotas VALUES ('86XFrf_2Wtx27mikkvOAu5Sdc-Imq4tQIh5WXo-sPS4', 11, '2027-01-08 23:29:02.648+00');
INSERT INTO public.quotas VALUES ('KqPnIwK0UE_0M1AQfjiIAdnbJMzjSJ0hjhxyDAYSlfo', 1, '2027-01-08 23:29:14.302+00');
INSERT INTO public.quotas VALUES ('f92Jen6lWJg7PSg9s74VHqo6d2M_w-XCmn9zOWxTtTU', 1, '2027-01-08 23:29:14.784+00');
INSERT INTO public.quotas VALUES ('zAic29rXFeUhaVEzj27hZfmZvZjHdvqNaDZ0cGgLB4E', 1, '2027-01-08 23:29:15.173+00');
INSERT INTO public.quotas VALUES ('Ds8MaDaoxr4xt2wU4wzGzwvmHVdhgHp8ENp4kuP5NRI', 1, '2027-01-07 23:29:46.716+00');
INSERT INTO public.quotas VALUES ('aW6TUBS2KTZis_e5GZF_BaqV1wKnStF8QVYd6Fw_Suk', 1, '2027-01-08 00:29:16.733+00');
INSERT INTO public.quotas VALUES ('VsDldHnxw92-u7tub-CEDMgPcnLgYBnS7pKkHXevzUM', 1, '2027-01-08 23:29:16.734+00');
INSERT INTO public.quotas VALUES ('-YPW0bzkLFYRBvZvbGX5gHT8l4LIpA0WttvC6EZeUUE', 1, '2027-01-08 00:29:16.786+00');
INSERT INTO public.quotas VALUES ('Qr1_88QzC40unxceyCCDEHKEarITGpYmiVqOw6gvdcE', 1, '2027-01-07 23:29:46.912+00');
INSERT INTO public.quotas VALUES ('RDZD6qSM83ojX065tFLN3ionEBrYOQDWytjBlgiaqy4', 1, '2027-01-08 00:29:16.914+00');
INSERT INTO public.quotas VALUES ('wRptKh-Ob4utnWrk4Hu6R_Pwus6wIG3uNN2m6Hhnf_g', 1, '2027-01-08 23:29:16.92+00');
INSERT INTO public.quotes VALUES ('5de4c65c-3222-45dc-b231-dcd56e845591', '58a2f92a-d0cd-4065-be9c-3019c2915739', '27e3ff5b-0a32-4c53-935c-040358c40726', '31b51f91-fbcd-4a4c-845f-8bea9d028479', '{"code": "car", "label": "Auto", "seats": 4}', '{"lat": 19.4184, "lng": -99.1601, "address": "Orizaba y Álvaro Obregón"}', '{"lat": 19.4346, "lng": -99.1413, "address": "Palacio de Bellas Artes"}', NULL, -360, '_qe`d@fagc|D|MvcAzMxcA|MvcA|MvcAox@dM}TjDqf@uHug@}H_WaHa\_J}c@_M_aA}WcL_Dua@cLJWl@sHm@sHeCsGmE}EcGkCaHq@uEb@kALcGjCmE|EaAdCMGqi@gV}SmJo~@wa@gDyAgy@{^o^eP__@oPwx@q^yDeBm~@ua@mSeJeh@oUWs@uXgv@oCuHeTol@mM_^}CuIiEqLiWis@k@}AuGsQjCkAlE{EdCuGXsDR_Cm@sHeCsGsB{ByAaBkBy@wCqAaHq@_Hp@wB~@}Owc@cDcJcLk[gFyNwVkr@y@}BmAkDaV}p@wOgc@_Zoy@xK{mAzNg`BxCw\~IqbAzNi`BxNg`BrEwg@', 4237, 825, 330, '{"perKm": 620, "perMin": 210, "minFare": 4500, "baseFare": 1500}', 7000, 0.763, '2027-01-07 23:34:04.301+00');
INSERT INTO public.quotes VALUES ('c2709c28-955c-49fc-8e9f-6c2d68a1d151', '58a2f92a-d0cd-4065-be9c-3019c2915739', '27e3ff5b-0a32-4c53-935c-040358c40726', '32282978-f0f7-41f1-89f6-159ff211df28', '{"code": "van", "label": "Van", "seats": 6}', '{"lat": 19.4184, "lng": -99.1601, "address": "Orizaba y Álvaro Obregón"}', '{"lat": 19.4346, "lng": -99.1413, "address": "Palacio de Bellas Artes"}', NULL, -360, '_qe`d@fagc|D|MvcAzMxcA|MvcA|MvcAox@dM}TjDqf@uHug@}H_WaHa\_J}c@_M_aA}WcL_Dua@cLJWl@sHm@sHeCsGmE}EcGkCaHq@uEb@kALcGjCmE|EaAdCMGqi@gV}SmJo~@wa@gDyAgy@{^o^eP__@oPwx@q^yDeBm~@ua@mSeJeh@oUWs@uXgv@oCuHeTol@mM_^}CuIiEqLiWis@k@}AuGsQjCkAlE{EdCuGXsDR_Cm@sHeCsGsB{ByAaBkBy@wCqAaHq@_Hp@wB~@}Owc@cDcJcLk[gFyNwVkr@y@}BmAkDaV}p@wOgc@_Zoy@xK{mAzNg`BxCw\~IqbAzNi`BxNg`BrEwg@', 4237, 825, 330, '{"perKm": 1000, "perMin": 330, "minFare": 7500, "baseFare": 2500}', 11300, 1.059, '2027-01-07 23:34:04.301+00');
INSERT INTO public.quotes VALUES ('d2520204-2a32-4a7d-9355-023204748b23', '58a2f92a-d0cd-4065-be9c-3019c2915739', '27e3ff5b-0a32-4c53-935c-040358c40726', 'a181bb69-745f-4f3e-80a7-9ab293fb9fdf', '{"code": "foreigner", "label": "Turista", "seats": 4}', '{"lat": 19.4184, "lng": -99.1601, "address": "Orizaba y Álvaro Obregón"}', '{"lat": 19.4346, "lng": -99.1413, "address": "Palacio de Bellas Artes"}', NULL, -360, '_qe`d@fagc|D|MvcAzMxcA|MvcA|MvcAox@dM}TjDqf@uHug@}H_WaHa\_J}c@_M_aA}WcL_Dua@cLJWl@sHm@sHeCsGmE}EcGkCaHq@uEb@kALcGjCmE|EaAdCMGqi@gV}SmJo~@wa@gDyAgy@{^o^eP__@oPwx@q^yDeBm~@ua@mSeJeh@oUWs@uXgv@oCuHeTol@mM_^}CuIiEqLiWis@k@}AuGsQjCkAlE{EdCuGXsDR_Cm@sHeCsGsB{ByAaBkBy@wCqAaHq@_Hp@wB~@}Owc@cDcJcLk[gFyNwVkr@y@}BmAkDaV}p@wOgc@_Zoy@xK{mAzNg`BxCw\~IqbAzNi`BxNg`BrEwg@', 4237, 825, 330, '{"perKm": 850, "perMin": 300, "minFare": 8000, "baseFare": 3000}', 10700, 0.763, '2027-01-07 23:34:04.301+00');
INSERT INTO public.quotes VALUES ('67d36610-2ac7-4725-9434-e8b88c26b99f', '58a2f92a-d0cd-4065-be9c-3019c2915739', '27e3ff5b-0a32-4c53-935c-040358c40726', '7b2fbad9-ca5b-4087-bcff-31553d6bead5', '{"code": "parcel", "label": "Paquetería", "seats": 0}', '{"lat": 19.4184, "lng": -99.1601, "address": "Orizaba y Álvaro Obregón"}', '{"lat": 19.4346, "lng": -99.1413, "address": "Palacio de Bellas Artes"}', NULL, -360, '_qe`d@fagc|D|MvcAzMxcA|MvcA|MvcAox@dM}TjDqf@uHug@}H_WaHa\_J}c@_M_aA}WcL_Dua@cLJWl@sHm@sHeCsGmE}EcGkCaHq@uEb@kALcGjCmE|EaAdCMGqi@gV}SmJo~@wa@gDyAgy@{^o^eP__@oPwx@q^yDeBm~@ua@mSeJeh@oUWs@uXgv@oCuHeTol@mM_^}CuIiEqLiWis@k@}AuGsQjCkAlE{EdCuGXsDR_Cm@sHeCsGsB{ByAaBkBy@wCqAaHq@_Hp@wB~@}Owc@cDcJcLk[gFyNwVkr@y@}BmAkDaV}p@wOgc@_Zoy@xK{mAzNg`BxCw\~IqbAzNi`BxNg`BrEwg@', 4237, 825, 330, '{"perKm": 560, "perMin": 170, "minFare": 4000, "baseFare": 1200}', 5900, 0.763, '2027-01-07 23:34:04.301+00');
INSERT INTO public.quotes VALUES ('b1b841f1-d1ea-41e8-b90a-37376450b1e9', '58a2f92a-d0cd-4065-be9c-3019c2915739', '27e3ff5b-0a32-4c53-935c-040358c40726', '31b51f91-fbcd-4a4c-845f-8bea9d028479', '{"code": "car", "label": "Auto", "seats": 4}', '{"lat": 19.4184, "lng": -99.1601, "address": "Orizaba y Álvaro Obregón"}', '{"lat": 19.4346, "lng": -99.1413, "address": "Palacio de Bellas Artes"}', NULL, -360, '_qe`d@fagc|D|MvcAzMxcA|MvcA|MvcAox@dM}TjDqf@uHug@}H_WaHa\_J}c@_M_aA}WcL_Dua@cLJWl@sHm@sHeCsGmE}EcGkCaHq@uEb@kALcGjCmE|EaAdCMGqi@gV}SmJo~@wa@gDyAgy@{^o^eP__@oPwx@q^yDeBm~@ua@mSeJeh@oUWs@uXgv@oCuHeTol@mM_^}CuIiEqLiWis@k@}AuGsQjCkAlE{EdCuGXsDR_Cm@sHeCsGsB{ByAaBkBy@wCqAaHq@_Hp@wB~@}Owc@cDcJcLk[gFyNwVkr@y@}BmAkDaV}p@wOgc@_Zoy@xK{mAzNg`BxCw\~IqbAzNi`BxNg`BrEwg@', 4237, 825, 330, '{"perKm": 620, "perMin": 210, "minFare": 4500, "baseFare": 1500}', 7000, 0.763, '2027-01-07 23:34:07.09+00');
INSERT INTO public.quotes VALUES ('4fafc1b7-7702-4f79-944f-1d6b43ca9bc4', '58a2f92a-d0cd-4065-be9c-3019c2915739', '27e3ff5b-0a32-4c53-935c-040358c40726', '32282978-f0f7-41f1-89f6-159ff211df28', '{"code": "van", "label": "Van", "seats": 6}', '{"lat": 19.4184, "lng": -99.1601, "address": "Orizaba y Álvaro Obregón"}', '{"lat": 19.4346, "lng": -99.1413, "address": "Palacio de Bellas Artes"}', NULL, -360, '_qe`d@fagc|D|MvcAzMxcA|MvcA|MvcAox@dM}TjDqf@uHug@}H_WaHa\_J}c@_M_aA}WcL_Dua@cLJWl@sHm@sHeCsGmE}EcGkCaHq@uEb@kALcGjCmE|EaAdCMGqi@gV}SmJo~@wa@gDyAgy@{^o^eP__@oPwx@q^yDeBm~@ua@mSeJeh@oUWs@uXgv@oCuHeTol@mM_^}CuIiEqLiWis@k@}AuGsQjCkAlE{EdCuGXsDR_Cm@sHeCsGsB{ByAaBkBy@wCqAaHq@_Hp@wB~@}Owc@cDcJcLk[gFyNwVkr@y@}BmAkDaV}p@wOgc@_Zoy@xK{mAzNg`BxCw\~IqbAzNi`BxNg`BrEwg@', 4237, 825, 330, '{"perKm": 1000, "perMin": 330, "minFare": 7500, "baseFare": 2500}', 11300, 1.059, '2027-01-07 23:34:07.09+00');
INSERT INTO public.quotes VALUES ('adc4653d-feb7-4fe3-8707-21cbf3df5504', '58a2f92a-d0cd-4065-be9c-3019c2915739', '27e3ff5b-0a32-4c53-935c-040358c40726', 'a181bb69-745f-4f3e-80a7-9ab293fb9fdf', '{"code": "foreigner", "label": "Turista", "seats": 4}', '{"lat": 19.4184, "lng": -99.1601, "address": "Orizaba y Álvaro Obregón"}', '{"lat": 19.4346, "lng": -99.1413, "address": "Palacio de Bellas Artes"}', NULL, -360, '_qe`d@fagc|D|MvcAzMxcA|MvcA|MvcAox@dM}TjDqf@uHug@}H_WaHa\_J}c@_M_aA}WcL_Dua@cLJWl@sHm@sHeCsGmE}EcGkCaHq@uEb@kALcGjCmE|EaAdCMGqi@gV}SmJo~@wa@gDyAgy@{^o^eP__@oPwx@q^yDeBm~@ua@mSeJeh@oUWs@uXgv@oCuHeTol@mM_^}CuIiEqLiWis@k@}AuGsQjCkAlE{EdCuGXsDR_Cm@sHeCsGsB{ByAaBkBy@wCqAaHq@_Hp@wB~@}Owc@cDcJcLk[gFyNwVkr@y@}BmAkDaV}p@wOgc@_Zoy@xK{mAzNg`BxCw\~IqbAzNi`BxNg`BrEwg@', 4237, 825, 330, '{"perKm": 850, "perMin": 300, "minFare": 8000, "baseFare": 3000}', 10700, 0.763, '2027-01-07 23:34:07.09+00');
INSERT INTO public.quotes VALUES ('02b33391-de43-44df-8b98-cef232b1e94f', '58a2f92a-d0cd-4065-be9c-3019c2915739', '27e3ff5b-0a32-4c53-935c-040358c40726', '7b2fbad9-ca5b-4087-bcff-31553d6bead5', '{"code": "parcel", "label": "Paquetería", "seats": 0}', '{"lat": 19.4184, "lng": -99.1601, "address": "Orizaba y Álvaro Obregón"}', '{"lat": 19.4346, "lng": -99.1413, "address": "Palacio de Bellas Artes"}', NULL, -360, '_qe`d@fagc|D|MvcAzMxcA|MvcA|MvcAox@dM}TjDqf@uHug@}H_WaHa\_J}c@_M_aA}WcL_Dua@cLJWl@sHm@sHeCsGmE}EcGkCaHq@uEb@kALcGjCmE|EaAdCMGqi@gV}SmJo~@wa@gDyAgy@{^o^eP__@oPwx@q^yDeBm~@ua@mSeJeh@oUWs@uXgv@oCuHeTol@mM_^}CuIiEqLiWis@k@}AuGsQjCkAlE{EdCuGXsDR_Cm@sHeCsGsB{ByAaBkBy@wCqAaHq@_Hp@wB~@}Owc@cDcJcLk[gFyNwVkr@y@}BmAkDaV}p@wOgc@_Zoy@xK{mAzNg`BxCw\~IqbAzNi`BxNg`BrEwg@', 4237, 825, 330, '{"perKm": 560, "perMin": 170, "minFare": 4000, "baseFare": 1200}', 5900, 0.763, '2027-01-07 23:34:07.09+00');
INSERT INTO public.quotes VALUES ('2245aa67-19b1-4b59-931c-131f34fe09a4', '58a2f92a-d0cd-4065-be9c-3019c2915739', '27e3ff5b-0a32-4c53-935c-040358c40726', '31b51f91-fbcd-4a4c-845f-8bea9d028479', '{"code": "car", "label": "Auto", "seats": 4}', '{"lat": 19.4184, "lng": -99.1601, "address": "Orizaba y Álvaro Obregón"}', '{"lat": 19.4346, "lng": -99.1413, "address": "Palacio de Bellas Artes"}', NULL, -360, '_qe`d@fagc|D|MvcAzMxcA|MvcA|MvcAox@dM}TjDqf@uHug@}H_WaHa\_J}c@_M_aA}WcL_Dua@cLJWl@sHm@sHeCsGmE}EcGkCaHq@uEb@kALcGjCmE|EaAdCMGqi@gV}SmJo~@wa@gDyAgy@{^o^eP__@oPwx@q^yDeBm~@ua@mSeJeh@oUWs@uXgv@oCuHeTol@mM_^}CuIiEqLiWis@k@}AuGsQjCkAlE{EdCuGXsDR_Cm@sHeCsGsB{ByAaBkBy@wCqAaHq@_Hp@wB~@}Owc@cDcJcLk[gFyNwVkr@y@}BmAkDaV}p@wOgc@_Zoy@xK{mAzNg`BxCw\~IqbAzNi`BxNg`BrEwg@', 4237, 825, 330, '{"perKm": 620, "perMin": 210, "minFare": 4500, "baseFare": 1500}', 7000, 0.763, '2027-01-07 23:34:09.192+00');
INSERT INTO public.quotes VALUES ('9b543f6a-7356-4c7f-9e4e-c199ae3e9935', '58a2f92a-d0cd-4065-be9c-3019c2915739', '27e3ff5b-0a32-4c53-935c-040358c40726', '32282978-f0f7-41f1-89f6-159ff211df28', '{"code": "van", "label": "Van", "seats": 6}', '{"lat": 19.4184, "lng": -99.1601, "address": "Orizaba y Álvaro Obregón"}', '{"lat": 19.4346, "lng": -99.1413, "address": "Palacio de Bellas Artes"}', NULL, -360, '_qe`d@fagc|D|MvcAzMxcA|MvcA|MvcAox@dM}TjDqf@uHug@}H_WaHa\_J}c@_M_aA}WcL_Dua@cLJWl@sHm@sHeCsGmE}EcGkCaHq@uEb@kALcGjCmE|EaAdCMGqi@gV}SmJo~@wa@gDyAgy@{^o^eP__@oPwx@q^yDeBm~@ua@mSeJeh@oUWs@uXgv@oCuHeTol@mM_^}CuIiEqLiWis@k@}AuGsQjCkAlE{EdCuGXsDR_Cm@sHeCsGsB{ByAaBkBy@wCqAaHq@_Hp@wB~@}Owc@cDcJcLk[gFyNwVkr@y@}BmAkDaV}p@wOgc@_Zoy@xK{mAzNg`BxCw\~IqbAzNi`BxNg`BrEwg@', 4237, 825, 330, '{"perKm": 1000, "perMin": 330, "minFare": 7500, "baseFare": 2500}', 11300, 1.059, '2027-01-07 23:34:09.192+00');
INSERT INTO public.quotes VALUES ('110d655d-3b59-4362-8603-01d61f6c6ff5', '58a2f92a-d0cd-4065-be9c-3019c2915739', '27e3ff5b-0a32-4c53-935c-040358c40726', 'a181bb69-745f-4f3e-80a7-9ab293fb9fdf', '{"code": "foreigner", "label": "Turista", "seats": 4}', '{"lat": 19.4184, "lng": -99.1601, "address": "Orizaba y Álvaro Obregón"}', '{"lat": 19.4346, "lng": -99.1413, "address": "Palacio de Bellas Artes"}', NULL, -360, '_qe`d@fagc|D|MvcAzMxcA|MvcA|MvcAox@dM}TjDqf@uHug@}H_WaHa\_J}c@_M_aA}WcL_Dua@cLJWl@sHm@sHeCsGmE}EcGkCaHq@uEb@kALcGjCmE|EaAdCMGqi@gV}SmJo~@wa@gDyAgy@{^o^eP__@oPwx@q^yDeBm~@ua@mSeJeh@oUWs@uXgv@oCuHeTol@mM_^}CuIiEqLiWis@k@}AuGsQjCkAlE{EdCuGXsDR_Cm@sHeCsGsB{ByAaBkBy@wCqAaHq@_Hp@wB~@}Owc@cDcJcLk[gFyNwVkr@y@}BmAkDaV}p@wOgc@_Zoy@xK{mAzNg`BxCw\~IqbAzNi`BxNg`BrEwg@', 4237, 825, 330, '{"perKm": 850, "perMin": 300, "minFare": 8000, "baseFare": 3000}', 10700, 0.763, '2027-01-07 23:34:09.192+00');
INSERT INTO public.quotes VALUES ('cdee5eea-5131-4dab-8533-ccd13364955b', '58a2f92a-d0cd-4065-be9c-3019c2915739', '27e3ff5b-0a32-4c53-935c-040358c40726', '7b2fbad9-ca5b-4087-bcff-31553d6bead5', '{"code": "parcel", "label": "Paquetería", "seats": 0}', '{"lat": 19.4184, "lng": -99.1601, "address": "Orizaba y Álvaro Obregón"}', '{"lat": 19.4346, "lng": -99.1413, "address": "Palacio de Bellas Artes"}', NULL, -360, '_qe`d@fagc|D|MvcAzMxcA|MvcA|MvcAox@dM}TjDqf@uHug@}H_WaHa\_J}c@_M_aA}WcL_Dua@cLJWl@sHm@sHeCsGmE}EcGkCaHq@uEb@kALcGjCmE|EaAdCMGqi@gV}SmJo~@wa@gDyAgy@{^o^eP__@oPwx@q^yDeBm~@ua@mSeJeh@oUWs@uXgv@oCuHeTol@mM_^}CuIiEqLiWis@k@}AuGsQjCkAlE{EdCuGXsDR_Cm@sHeCsGsB{ByAaBkBy@wCqAaHq@_Hp@wB~@}Owc@cDcJcLk[gFyNwVkr@y@}BmAkDaV}p@wOgc@_Zoy@xK{mAzNg`BxCw\~IqbAzNi`BxNg`BrEwg@', 4237, 825, 330, '{"perKm": 560, "perMin": 170, "minFare": 4000, "baseFare": 1200}', 5900, 0.763, '2027-01-07 23:34:09.192+00');
INSERT INTO public.quotes VALUES ('3476859c-ab9b-4ec7-9bdf-df561ed5e94b', '58a2f92a-d0cd-4065-be9c-3019c2915739', '27e3ff5b-0a32-4c53-935c-040358c40726', '31b51f91-fbcd-4a4c-845f-8bea9d028479', '{"code": "car", "label": "Auto", "seats": 4}', '{"lat": 19.4184, "lng": -99.1601, "address": "Orizaba y Álvaro Obregón"}', '{"lat": 19.4346, "lng": -99.1413, "address": "Palacio de Bellas Artes"}', NULL, -360, '_qe`d@fagc|D|MvcAzMxcA|MvcA|MvcAox@dM}TjDqf@uHug@}H_WaHa\_J}c@_M_aA}WcL_Dua@cLJWl@sHm@sHeCsGmE}EcGkCaHq@uEb@kALcGjCmE|EaAdCMGqi@gV}SmJo~@wa@gDyAgy@{^o^eP__@oPwx@q^yDeBm~@ua@mSeJeh@oUWs@uXgv@oCuHeTol@mM_^}CuIiEqLiWis@k@}AuGsQjCkAlE{EdCuGXsDR_Cm@sHeCsGsB{ByAaBkBy@wCqAaHq@_Hp@wB~@}Owc@cDcJcLk[gFyNwVkr@y@}BmAkDaV}p@wOgc@_Zoy@xK{mAzNg`BxCw\~IqbAzNi`BxNg`BrEwg@', 4237, 825, 330, '{"perKm": 620, "perMin": 210, "minFare": 4500, "baseFare": 1500}', 7000, 0.763, '2027-01-07 23:34:11.075+00');
INSERT INTO public.quotes VALUES ('f7111522-cc7f-495c-bb88-6efba6a6b896', '58a2f92a-d0cd-4065-be9c-3019c2915739', '27e3ff5b-0a32-4c53-935c-040358c40726', '32282978-f0f7-41f1-89f6-159ff211df28', '{"code": "van", "label": "Van", "seats": 6}', '{"lat": 19.4184, "lng": -99.1601, "address": "Orizaba y Álvaro Obregón"}', '{"lat": 19.4346, "lng": -99.1413, "address": "Palacio de Bellas Artes"}', NULL, -360, '_qe`d@fagc|D|MvcAzMxcA|MvcA|MvcAox@dM}TjDqf@uHug@}H_WaHa\_J}c@_M_aA}WcL_Dua@cLJWl@sHm@sHeCsGmE}EcGkCaHq@uEb@kALcGjCmE|EaAdCMGqi@gV}SmJo~@wa@gDyAgy@{^o^eP__@oPwx@q^yDeBm~@ua@mSeJeh@oUWs@uXgv@oCuHeTol@mM_^}CuIiEqLiWis@k@}AuGsQjCkAlE{EdCuGXsDR_Cm@sHeCsGsB{ByAaBkBy@wCqAaHq@_Hp@wB~@}Owc@cDcJcLk[gFyNwVkr@y@}BmAkDaV}p@wOgc@_Zoy@xK{mAzNg`BxCw\~IqbAzNi`BxNg`BrEwg@', 4237, 825, 330, '{"perKm": 1000, "perMin": 330, "minFare": 7500, "baseFare": 2500}', 11300, 1.059, '2027-01-07 23:34:11.075+00');
INSERT INTO public.quotes VALUES ('125a2c2e-89a6-4ecc-9935-b88b905d7ed5', '58a2f92a-d0cd-4065-be9c-3019c2915739', '27e3ff5b-0a32-4c53-935c-040358c40726', 'a181bb69-745f-4f3e-80a7-9ab293fb9fdf', '{"code": "foreigner", "label": "Turista", "seats": 4}', '{"lat": 19.4184, "lng": -99.1601, "address": "Orizaba y Álvaro Obregón"}', '{"lat": 19.4346, "lng": -99.1413, "address": "Palacio de Bellas Artes"}', NULL, -360, '_qe`d@fagc|D|MvcAzMxcA|MvcA|MvcAox@dM}TjDqf@uHug@}H_WaHa\_J}c@_M_aA}WcL_Dua@cLJWl@sHm@sHeCsGmE}EcGkCaHq@uEb@kALcGjCmE|EaAdCMGqi@gV}SmJo~@wa@gDyAgy@{^o^eP__@oPwx@q^yDeBm~@ua@mSeJeh@oUWs@uXgv@oCuHeTol@mM_^}CuIiEqLiWis@k@}AuGsQjCkAlE{EdCuGXsDR_Cm@sHeCsGsB{ByAaBkBy@wCqAaHq@_Hp@wB~@}Owc@cDcJcLk[gFyNwVkr@y@}BmAkDaV}p@wOgc@_Zoy@xK{mAzNg`BxCw\~IqbAzNi`BxNg`BrEwg@', 4237, 825, 330, '{"perKm": 850, "perMin": 300, "minFare": 8000, "baseFare": 3000}', 10700, 0.763, '2027-01-07 23:34:11.075+00');
INSERT INTO public.quotes VALUES ('1113e1d5-924f-4aff-bd44-40d9119eb8d9', '58a2f92a-d0cd-4065-be9c-3019c2915739', '27e3ff5b-0a32-4c53-935c-040358c40726', '7b2fbad9-ca5b-4087-bcff-31553d6bead5', '{"code": "parcel", "label": "Paquetería", "seats": 0}', '{"lat": 19.4184, "lng": -99.1601, "address": "Orizaba y Álvaro Obregón"}', '{"lat": 19.4346, "lng": -99.1413, "address": "Palacio de Bellas Artes"}', NULL, -360, '_qe`d@fagc|D|MvcAzMxcA|MvcA|MvcAox@dM}TjDqf@uHug@}H_WaHa\_J}c@_M_aA}WcL_Dua@cLJWl@sHm@sHeCsGmE}EcGkCaHq@uEb@kALcGjCmE|EaAdCMGqi@gV}SmJo~@wa@gDyAgy@{^o^eP__@oPwx@q^yDeBm~@ua@mSeJeh@oUWs@uXgv@oCuHeTol@mM_^}CuIiEqLiWis@k@}AuGsQjCkAlE{EdCuGXsDR_Cm@sHeCsGsB{ByAaBkBy@wCqAaHq@_Hp@wB~@}Owc@cDcJcLk[gFyNwVkr@y@}BmAkDaV}p@wOgc@_Zoy@xK{mAzNg`BxCw\~IqbAzNi`BxNg`BrEwg@', 4237, 825, 330, '{"perKm": 560, "perMin": 170, "minFare": 4000, "baseFare": 1200}', 5900, 0.763, '2027-01-07 23:34:11.075+00');
INSERT INTO public.quotes VALUES ('dca775d0-8f9f-450a-87ed-a6c67711413d', '58a2f92a-d0cd-4065-be9c-3019c2915739', '27e3ff5b-0a32-4c53-935c-040358c40726', '31b51f91-fbcd-4a4c-845f-8bea9d028479', '{"code": "car", "label": "Auto", "seats": 4}', '{"lat": 19.4184, "lng": -99.1601, "address": "Orizaba y Álvaro Obregón"}', '{"lat": 19.4346, "lng": -99.1413, "address": "Palacio de Bellas Artes"}', '2027-01-08 23:29:12.718+00', -360, '_qe`d@fagc|D|MvcAzMxcA|MvcA|MvcAox@dM}TjDqf@uHug@}H_WaHa\_J}c@_M_aA}WcL_Dua@cLJWl@sHm@sHeCsGmE}EcGkCaHq@uEb@kALcGjCmE|EaAdCMGqi@gV}SmJo~@wa@gDyAgy@{^o^eP__@oPwx@q^yDeBm~@ua@mSeJeh@oUWs@uXgv@oCuHeTol@mM_^}CuIiEqLiWis@k@}AuGsQjCkAlE{EdCuGXsDR_Cm@sHeCsGsB{ByAaBkBy@wCqAaHq@_Hp@wB~@}Owc@cDcJcLk[gFyNwVkr@y@}BmAkDaV}p@wOgc@_Zoy@xK{mAzNg`BxCw\~IqbAzNi`BxNg`BrEwg@', 4237, 825, 330, '{"perKm": 620, "perMin": 210, "minFare": 4500, "baseFare": 1500}', 7000, 0.763, '2027-01-07 23:34:12.734+00');
INSERT INTO public.quotes VALUES ('94a88ca6-5350-4b30-b253-cfea01a428b7', '58a2f92a-d0cd-4065-be9c-3019c2915739', '27e3ff5b-0a32-4c53-935c-040358c40726', '32282978-f0f7-41f1-89f6-159ff211df28', '{"code": "van", "label": "Van", "seats": 6}', '{"lat": 19.4184, "lng": -99.1601, "address": "Orizaba y Álvaro Obregón"}', '{"lat": 19.4346, "lng": -99.1413, "address": "Palacio de Bellas Artes"}', '2027-01-08 23:29:12.718+00', -360, '_qe`d@fagc|D|MvcAzMxcA|MvcA|MvcAox@dM}TjDqf@uHug@}H_WaHa\_J}c@_M_aA}WcL_Dua@cLJWl@sHm@sHeCsGmE}EcGkCaHq@uEb@kALcGjCmE|EaAdCMGqi@gV}SmJo~@wa@gDyAgy@{^o^eP__@oPwx@q^yDeBm~@ua@mSeJeh@oUWs@uXgv@oCuHeTol@mM_^}CuIiEqLiWis@k@}AuGsQjCkAlE{EdCuGXsDR_Cm@sHeCsGsB{ByAaBkBy@wCqAaHq@_Hp@wB~@}Owc@cDcJcLk[gFyNwVkr@y@}BmAkDaV}p@wOgc@_Zoy@xK{mAzNg`BxCw\~IqbAzNi`BxNg`BrEwg@', 4237, 825, 330, '{"perKm": 1000, "perMin": 330, "minFare": 7500, "baseFare": 2500}', 11300, 1.059, '2027-01-07 23:34:12.734+00');
INSERT INTO public.quotes VALUES ('a1ac631c-d614-4461-9b67-b4396a90b3d4', '58a2f92a-d0cd-4065-be9c-3019c2915739', '27e3ff5b-0a32-4c53-935c-040358c40726', 'a181bb69-745f-4f3e-80a7-9ab293fb9fdf', '{"code": "foreigner", "label": "Turista", "seats": 4}', '{"lat": 19.4184, "lng": -99.1601, "address": "Orizaba y Álvaro Obregón"}', '{"lat": 19.4346, "lng": -99.1413, "address": "Palacio de Bellas Artes"}', '2027-01-08 23:29:12.718+00', -360, '_qe`d@fagc|D|MvcAzMxcA|MvcA|MvcAox@dM}TjDqf@uHug@}H_WaHa\_J}c@_M_aA}WcL_Dua@cLJWl@sHm@sHeCsGmE}EcGkCaHq@uEb@kALcGjCmE|EaAdCMGqi@gV}SmJo~@wa@gDyAgy@{^o^eP__@oPwx@q^yDeBm~@ua@mSeJeh@oUWs@uXgv@oCuHeTol@mM_^}CuIiEqLiWis@k@}AuGsQjCkAlE{EdCuGXsDR_Cm@sHeCsGsB{ByAaBkBy@wCqAaHq@_Hp@wB~@}Owc@cDcJcLk[gFyNwVkr@y@}BmAkDaV}p@wOgc@_Zoy@xK{mAzNg`BxCw\~IqbAzNi`BxNg`BrEwg@', 4237, 825, 330, '{"perKm": 850, "perMin": 300, "minFare": 8000, "baseFare": 3000}', 10700, 0.763, '2027-01-07 23:34:12.734+00');
INSERT INTO public.quotes VALUES ('21014a30-7e26-4c4c-899f-91aed7b0d925', '58a2f92a-d0cd-4065-be9c-3019c2915739', '27e3ff5b-0a32-4c53-935c-040358c40726', '7b2fbad9-ca5b-4087-bcff-31553d6bead5', '{"code": "parcel", "label": "Paquetería", "seats": 0}', '{"lat": 19.4184, "lng": -99.1601, "address": "Orizaba y Álvaro Obregón"}', '{"lat": 19.4346, "lng": -99.1413, "address": "Palacio de Bellas Artes"}', '2027-01-08 23:29:12.718+00', -360, '_qe`d@fagc|D|MvcAzMxcA|MvcA|MvcAox@dM}TjDqf@uHug@}H_WaHa\_J}c@_M_aA}WcL_Dua@cLJWl@sHm@sHeCsGmE}EcGkCaHq@uEb@kALcGjCmE|EaAdCMGqi@gV}SmJo~@wa@gDyAgy@{^o^eP__@oPwx@q^yDeBm~@ua@mSeJeh@oUWs@uXgv@oCuHeTol@mM_^}CuIiEqLiWis@k@}AuGsQjCkAlE{EdCuGXsDR_Cm@sHeCsGsB{ByAaBkBy@wCqAaHq@_Hp@wB~@}Owc@cDcJcLk[gFyNwVkr@y@}BmAkDaV}p@wOgc@_Zoy@xK{mAzNg`BxCw\~IqbAzNi`BxNg`BrEwg@', 4237, 825, 330, '{"perKm": 560, "perMin": 170, "minFare": 4000, "baseFare": 1200}', 5900, 0.763, '2027-01-07 23:34:12.734+00');
INSERT INTO public.quotes VALUES ('ff5505a6-897f-4144-9137-9ff9794ed928', '58a2f92a-d0cd-4065-be9c-3019c2915739', '27e3ff5b-0a32-4c53-935c-040358c40726', '31b51f91-fbcd-4a4c-845f-8bea9d028479', '{"code": "car", "label": "Auto", "seats": 4}', '{"lat": 19.4184, "lng": -99.1601, "address": "Orizaba y Álvaro Obregón"}', '{"lat": 19.4346, "lng": -99.1413, "address": "Palacio de Bellas Artes"}', NULL, -360, '_qe`d@fagc|D|MvcAzMxcA|MvcA|MvcAox@dM}TjDqf@uHug@}H_WaHa\_J}c@_M_aA}WcL_Dua@cLJWl@sHm@sHeCsGmE}EcGkCaHq@uEb@kALcGjCmE|EaAdCMGqi@gV}SmJo~@wa@gDyAgy@{^o^eP__@oPwx@q^yDeBm~@ua@mSeJeh@oUWs@uXgv@oCuHeTol@mM_^}CuIiEqLiWis@k@}AuGsQjCkAlE{EdCuGXsDR_Cm@sHeCsGsB{ByAaBkBy@wCqAaHq@_Hp@wB~@}Owc@cDcJcLk[gFyNwVkr@y@}BmAkDaV}p@wOgc@_Zoy@xK{mAzNg`BxCw\~IqbAzNi`BxNg`BrEwg@', 4237, 825, 330, '{"perKm": 620, "perMin": 210, "minFare": 4500, "baseFare": 1500}', 7000, 0.763, '2027-01-07 23:34:13.321+00');
INSERT INTO public.quotes VALUES ('92ff8adf-6d60-4239-9cac-4a76218da243', '58a2f92a-d0cd-4065-be9c-3019c2915739', '27e3ff5b-0a32-4c53-935c-040358c40726', '32282978-f0f7-41f1-89f6-159ff211df28', '{"code": "van", "label": "Van", "seats": 6}', '{"lat": 19.4184, "lng": -99.1601, "address": "Orizaba y Álvaro Obregón"}', '{"lat": 19.4346, "lng": -99.1413, "address": "Palacio de Bellas Artes"}', NULL, -360, '_qe`d@fagc|D|MvcAzMxcA|MvcA|MvcAox@dM}TjDqf@uHug@}H_WaHa\_J}c@_M_aA}WcL_Dua@cLJWl@sHm@sHeCsGmE}EcGkCaHq@uEb@kALcGjCmE|EaAdCMGqi@gV}SmJo~@wa@gDyAgy@{^o^eP__@oPwx@q^yDeBm~@ua@mSeJeh@oUWs@uXgv@oCuHeTol@mM_^}CuIiEqLiWis@k@}AuGsQjCkAlE{EdCuGXsDR_Cm@sHeCsGsB{ByAaBkBy@wCqAaHq@_Hp@wB~@}Owc@cDcJcLk[gFyNwVkr@y@}BmAkDaV}p@wOgc@_Zoy@xK{mAzNg`BxCw\~IqbAzNi`BxNg`BrEwg@', 4237, 825, 330, '{"perKm": 1000, "perMin": 330, "minFare": 7500, "baseFare": 2500}', 11300, 1.059, '2027-01-07 23:34:13.321+00');
INSERT INTO public.quotes VALUES ('a6aefcc4-07e8-4cd0-88d2-d3faa8d4f543', '58a2f92a-d0cd-4065-be9c-3019c2915739', '27e3ff5b-0a32-4c53-935c-040358c40726', 'a181bb69-745f-4f3e-80a7-9ab293fb9fdf', '{"code": "foreigner", "label": "Turista", "seats": 4}', '{"lat": 19.4184, "lng": -99.1601, "address": "Orizaba y Álvaro Obregón"}', '{"lat": 19.4346, "lng": -99.1413, "address": "Palacio de Bellas Artes"}', NULL, -360, '_qe`d@fagc|D|MvcAzMxcA|MvcA|MvcAox@dM}TjDqf@uHug@}H_WaHa\_J}c@_M_aA}WcL_Dua@cLJWl@sHm@sHeCsGmE}EcGkCaHq@uEb@kALcGjCmE|EaAdCMGqi@gV}SmJo~@wa@gDyAgy@{^o^eP__@oPwx@q^yDeBm~@ua@mSeJeh@oUWs@uXgv@oCuHeTol@mM_^}CuIiEqLiWis@k@}AuGsQjCkAlE{EdCuGXsDR_Cm@sHeCsGsB{ByAaBkBy@wCqAaHq@_Hp@wB~@}Owc@cDcJcLk[gFyNwVkr@y@}BmAkDaV}p@wOgc@_Zoy@xK{mAzNg`BxCw\~IqbAzNi`BxNg`BrEwg@', 4237, 825, 330, '{"perKm": 850, "perMin": 300, "minFare": 8000, "baseFare": 3000}', 10700, 0.763, '2027-01-07 23:34:13.321+00');
INSERT INTO public.quotes VALUES ('24597c20-16aa-4656-8e2e-101172d0cb6e', '58a2f92a-d0cd-4065-be9c-3019c2915739', '27e3ff5b-0a32-4c53-935c-040358c40726', '7b2fbad9-ca5b-4087-bcff-31553d6bead5', '{"code": "parcel", "label": "Paquetería", "seats": 0}', '{"lat": 19.4184, "lng": -99.1601, "address": "Orizaba y Álvaro Obregón"}', '{"lat": 19.4346, "lng": -99.1413, "address": "Palacio de Bellas Artes"}', NULL, -360, '_qe`d@fagc|D|MvcAzMxcA|MvcA|MvcAox@dM}TjDqf@uHug@}H_WaHa\_J}c@_M_aA}WcL_Dua@cLJWl@sHm@sHeCsGmE}EcGkCaHq@uEb@kALcGjCmE|EaAdCMGqi@gV}SmJo~@wa@gDyAgy@{^o^eP__@oPwx@q^yDeBm~@ua@mSeJeh@oUWs@uXgv@oCuHeTol@mM_^}CuIiEqLiWis@k@}AuGsQjCkAlE{EdCuGXsDR_Cm@sHeCsGsB{ByAaBkBy@wCqAaHq@_Hp@wB~@}Owc@cDcJcLk[gFyNwVkr@y@}BmAkDaV}p@wOgc@_Zoy@xK{mAzNg`BxCw\~IqbAzNi`BxNg`BrEwg@', 4237, 825, 330, '{"perKm": 560, "perMin": 170, "minFare": 4000, "baseFare": 1200}', 5900, 0.763, '2027-01-07 23:34:13.321+00');
INSERT INTO public.quotes VALUES ('ea933a48-cb5a-4c6a-80fa-5c740b217a9a', '58a2f92a-d0cd-4065-be9c-3019c2915739', '27e3ff5b-0a32-4c53-935c-040358c40726', '31b51f91-fbcd-4a4c-845f-8bea9d028479', '{"code": "car", "label": "Auto", "seats": 4}', '{"lat": 19.4184, "lng": -99.1601, "address": "Orizaba y Álvaro Obregón"}', '{"lat": 19.4346, "lng": -99.1413, "address": "Palacio de Bellas Artes"}', NULL, -360, '_qe`d@fagc|D|MvcAzMxcA|MvcA|MvcAox@dM}TjDqf@uHug@}H_WaHa\_J}c@_M_aA}WcL_Dua@cLJWl@sHm@sHeCsGmE}EcGkCaHq@uEb@kALcGjCmE|EaAdCMGqi@gV}SmJo~@wa@gDyAgy@{^o^eP__@oPwx@q^yDeBm~@ua@mSeJeh@oUWs@uXgv@oCuHeTol@mM_^}CuIiEqLiWis@k@}AuGsQjCkAlE{EdCuGXsDR_Cm@sHeCsGsB{ByAaBkBy@wCqAaHq@_Hp@wB~@}Owc@cDcJcLk[gFyNwVkr@y@}BmAkDaV}p@wOgc@_Zoy@xK{mAzNg`BxCw\~IqbAzNi`BxNg`BrEwg@', 4237, 825, 330, '{"perKm": 620, "perMin": 210, "minFare": 4500, "baseFare": 1500}', 7000, 0.763, '2027-01-07 23:34:16.861+00');
INSERT INTO public.quotes VALUES ('ad4bc13f-ceb8-4be1-a9a0-fcbb3e94eb07', '58a2f92a-d0cd-4065-be9c-3019c2915739', '27e3ff5b-0a32-4c53-935c-040358c40726', '32282978-f0f7-41f1-89f6-159ff211df28', '{"code": "van", "label": "Van", "seats": 6}', '{"lat": 19.4184, "lng": -99.1601, "address": "Orizaba y Álvaro Obregón"}', '{"lat": 19.4346, "lng": -99.1413, "address": "Palacio de Bellas Artes"}', NULL, -360, '_qe`d@fagc|D|MvcAzMxcA|MvcA|MvcAox@dM}TjDqf@uHug@}H_WaHa\_J}c@_M_aA}WcL_Dua@cLJWl@sHm@sHeCsGmE}EcGkCaHq@uEb@kALcGjCmE|EaAdCMGqi@gV}SmJo~@wa@gDyAgy@{^o^eP__@oPwx@q^yDeBm~@ua@mSeJeh@oUWs@uXgv@oCuHeTol@mM_^}CuIiEqLiWis@k@}AuGsQjCkAlE{EdCuGXsDR_Cm@sHeCsGsB{ByAaBkBy@wCqAaHq@_Hp@wB~@}Owc@cDcJcLk[gFyNwVkr@y@}BmAkDaV}p@wOgc@_Zoy@xK{mAzNg`BxCw\~IqbAzNi`BxNg`BrEwg@', 4237, 825, 330, '{"perKm": 1000, "perMin": 330, "minFare": 7500, "baseFare": 2500}', 11300, 1.059, '2027-01-07 23:34:16.861+00');
INSERT INTO public.quotes VALUES ('9308def3-a161-419c-a616-fdc6e2cf2b76', '58a2f92a-d0cd-4065-be9c-3019c2915739', '27e3ff5b-0a32-4c53-935c-040358c40726', 'a181bb69-745f-4f3e-80a7-9ab293fb9fdf', '{"code": "foreigner", "label": "Turista", "seats": 4}', '{"lat": 19.4184, "lng": -99.1601, "address": "Orizaba y Álvaro Obregón"}', '{"lat": 19.4346, "lng": -99.1413, "address": "Palacio de Bellas Artes"}', NULL, -360, '_qe`d@fagc|D|MvcAzMxcA|MvcA|MvcAox@dM}TjDqf@uHug@}H_WaHa\_J}c@_M_aA}WcL_Dua@cLJWl@sHm@sHeCsGmE}EcGkCaHq@uEb@kALcGjCmE|EaAdCMGqi@gV}SmJo~@wa@gDyAgy@{^o^eP__@oPwx@q^yDeBm~@ua@mSeJeh@oUWs@uXgv@oCuHeTol@mM_^}CuIiEqLiWis@k@}AuGsQjCkAlE{EdCuGXsDR_Cm@sHeCsGsB{ByAaBkBy@wCqAaHq@_Hp@wB~@}Owc@cDcJcLk[gFyNwVkr@y@}BmAkDaV}p@wOgc@_Zoy@xK{mAzNg`BxCw\~IqbAzNi`BxNg`BrEwg@', 4237, 825, 330, '{"perKm": 850, "perMin": 300, "minFare": 8000, "baseFare": 3000}', 10700, 0.763, '2027-01-07 23:34:16.861+00');
INSERT INTO public.quotes VALUES ('9658f7d7-63c6-4704-82b3-96461b6312ed', '58a2f92a-d0cd-4065-be9c-3019c2915739', '27e3ff5b-0a32-4c53-935c-040358c40726', '7b2fbad9-ca5b-4087-bcff-31553d6bead5', '{"code": "parcel", "label": "Paquetería", "seats": 0}', '{"lat": 19.4184, "lng": -99.1601, "address": "Orizaba y Álvaro Obregón"}', '{"lat": 19.4346, "lng": -99.1413, "address": "Palacio de Bellas Artes"}', NULL, -360, '_qe`d@fagc|D|MvcAzMxcA|MvcA|MvcAox@dM}TjDqf@uHug@}H_WaHa\_J}c@_M_aA}WcL_Dua@cLJWl@sHm@sHeCsGmE}EcGkCaHq@uEb@kALcGjCmE|EaAdCMGqi@gV}SmJo~@wa@gDyAgy@{^o^eP__@oPwx@q^yDeBm~@ua@mSeJeh@oUWs@uXgv@oCuHeTol@mM_^}CuIiEqLiWis@k@}AuGsQjCkAlE{EdCuGXsDR_Cm@sHeCsGsB{ByAaBkBy@wCqAaHq@_Hp@wB~@}Owc@cDcJcLk[gFyNwVkr@y@}BmAkDaV}p@wOgc@_Zoy@xK{mAzNg`BxCw\~IqbAzNi`BxNg`BrEwg@', 4237, 825, 330, '{"perKm": 560, "perMin": 170, "minFare": 4000, "baseFare": 1200}', 5900, 0.763, '2027-01-07 23:34:16.861+00');
INSERT INTO public.quotes VALUES ('2a9c59d6-0e85-429c-90f6-a5f6e185cab2', 'bfbe002e-0576-4b76-b93e-5bc510161201', '27e3ff5b-0a32-4c53-935c-040358c40726', '31b51f91-fbcd-4a4c-845f-8bea9d028479', '{"code": "car", "label": "Auto", "seats": 4}', '{"lat": 19.4184, "lng": -99.1601, "address": "Orizaba y Álvaro Obregón"}', '{"lat": 19.4346, "lng": -99.1413, "address": "Palacio de Bellas Artes"}', NULL, -360, '_qe`d@fagc|D|MvcAzMxcA|MvcA|MvcAox@dM}TjDqf@uHug@}H_WaHa\_J}c@_M_aA}WcL_Dua@cLJWl@sHm@sHeCsGmE}EcGkCaHq@uEb@kALcGjCmE|EaAdCMGqi@gV}SmJo~@wa@gDyAgy@{^o^eP__@oPwx@q^yDeBm~@ua@mSeJeh@oUWs@uXgv@oCuHeTol@mM_^}CuIiEqLiWis@k@}AuGsQjCkAlE{EdCuGXsDR_Cm@sHeCsGsB{ByAaBkBy@wCqAaHq@_Hp@wB~@}Owc@cDcJcLk[gFyNwVkr@y@}BmAkDaV}p@wOgc@_Zoy@xK{mAzNg`BxCw\~IqbAzNi`BxNg`BrEwg@', 4237, 825, 330, '{"perKm": 620, "perMin": 210, "minFare": 4500, "baseFare": 1500}', 7000, 0.763, '2027-01-07 23:34:17.072+00');
INSERT INTO public.quotes VALUES ('5b8e040a-4ed2-472e-a65f-6881e4e1034b', 'bfbe002e-0576-4b76-b93e-5bc510161201', '27e3ff5b-0a32-4c53-935c-040358c40726', '32282978-f0f7-41f1-89f6-159ff211df28', '{"code": "van", "label": "Van", "seats": 6}', '{"lat": 19.4184, "lng": -99.1601, "address": "Orizaba y Álvaro Obregón"}', '{"lat": 19.4346, "lng": -99.1413, "address": "Palacio de Bellas Artes"}', NULL, -360, '_qe`d@fagc|D|MvcAzMxcA|MvcA|MvcAox@dM}TjDqf@uHug@}H_WaHa\_J}c@_M_aA}WcL_Dua@cLJWl@sHm@sHeCsGmE}EcGkCaHq@uEb@kALcGjCmE|EaAdCMGqi@gV}SmJo~@wa@gDyAgy@{^o^eP__@oPwx@q^yDeBm~@ua@mSeJeh@oUWs@uXgv@oCuHeTol@mM_^}CuIiEqLiWis@k@}AuGsQjCkAlE{EdCuGXsDR_Cm@sHeCsGsB{ByAaBkBy@wCqAaHq@_Hp@wB~@}Owc@cDcJcLk[gFyNwVkr@y@}BmAkDaV}p@wOgc@_Zoy@xK{mAzNg`BxCw\~IqbAzNi`BxNg`BrEwg@', 4237, 825, 330, '{"perKm": 1000, "perMin": 330, "minFare": 7500, "baseFare": 2500}', 11300, 1.059, '2027-01-07 23:34:17.072+00');
INSERT INTO public.quotes VALUES ('4c8b4eb5-358b-4c22-b977-3aa996282ae6', 'bfbe002e-0576-4b76-b93e-5bc510161201', '27e3ff5b-0a32-4c53-935c-040358c40726', 'a181bb69-745f-4f3e-80a7-9ab293fb9fdf', '{"code": "foreigner", "label": "Turista", "seats": 4}', '{"lat": 19.4184, "lng": -99.1601, "address": "Orizaba y Álvaro Obregón"}', '{"lat": 19.4346, "lng": -99.1413, "address": "Palacio de Bellas Artes"}', NULL, -360, '_qe`d@fagc|D|MvcAzMxcA|MvcA|MvcAox@dM}TjDqf@uHug@}H_WaHa\_J}c@_M_aA}WcL_Dua@cLJWl@sHm@sHeCsGmE}EcGkCaHq@uEb@kALcGjCmE|EaAdCMGqi@gV}SmJo~@wa@gDyAgy@{^o^eP__@oPwx@q^yDeBm~@ua@mSeJeh@oUWs@uXgv@oCuHeTol@mM_^}CuIiEqLiWis@k@}AuGsQjCkAlE{EdCuGXsDR_Cm@sHeCsGsB{ByAaBkBy@wCqAaHq@_Hp@wB~@}Owc@cDcJcLk[gFyNwVkr@y@}BmAkDaV}p@wOgc@_Zoy@xK{mAzNg`BxCw\~IqbAzNi`BxNg`BrEwg@', 4237, 825, 330, '{"perKm": 850, "perMin": 300, "minFare": 8000, "baseFare": 3000}', 10700, 0.763, '2027-01-07 23:34:17.072+00');
INSERT INTO public.quotes VALUES ('dafb7c3f-052f-4b41-b1c8-ea3d7cccd0e3', 'bfbe002e-0576-4b76-b93e-5bc510161201', '27e3ff5b-0a32-4c53-935c-040358c40726', '7b2fbad9-ca5b-4087-bcff-31553d6bead5', '{"code": "parcel", "label": "Paquetería", "seats": 0}', '{"lat": 19.4184, "lng": -99.1601, "address": "Orizaba y Álvaro Obregón"}', '{"lat": 19.4346, "lng": -99.1413, "address": "Palacio de Bellas Artes"}', NULL, -360, '_qe`d@fagc|D|MvcAzMxcA|MvcA|MvcAox@dM}TjDqf@uHug@}H_WaHa\_J}c@_M_aA}WcL_Dua@cLJWl@sHm@sHeCsGmE}EcGkCaHq@uEb@kALcGjCmE|EaAdCMGqi@gV}SmJo~@wa@gDyAgy@{^o^eP__@oPwx@q^yDeBm~@ua@mSeJeh@oUWs@uXgv@oCuHeTol@mM_^}CuIiEqLiWis@k@}AuGsQjCkAlE{EdCuGXsDR_Cm@sHeCsGsB{ByAaBkBy@wCqAaHq@_Hp@wB~@}Owc@cDcJcLk[gFyNwVkr@y@}BmAkDaV}p@wOgc@_Zoy@xK{mAzNg`BxCw\~IqbAzNi`BxNg`BrEwg@', 4237, 825, 330, '{"perKm": 560, "perMin": 170, "minFare": 4000, "baseFare": 1200}', 5900, 0.763, '2027-01-07 23:34:17.072+00');
INSERT INTO public.safety_alerts VALUES ('54696126-eabb-47ce-beaf-c36f87d2e888', '0c755018-5bda-435d-b634-80e2901a9bd8', 'emergency', '2027-01-07 23:29:14.727+00', NULL, NULL, NULL, NULL);
INSERT INTO public.safety_choices VALUES ('58a2f92a-d0cd-4065-be9c-3019c2915739', false, 'always', '{86896cc3-5899-4520-bae8-ee1f15cb5e67}');
INSERT INTO public.saved_places VALUES ('b3b9d830-b175-4506-91fb-59a901f1b993', '58a2f92a-d0cd-4065-be9c-3019c2915739', 'other', 'Dentista', '{"lat": 19.4346, "lng": -99.1413, "address": "Palacio de Bellas Artes"}');
INSERT INTO public.share_links VALUES ('beebeea9-a750-4799-a3cf-e49e7bea597d', '028932ce-f205-4203-ae3f-e01bd5970b5a', 'RClabLro2Op3ceVRVb6AtiF2iqnvm8dWXqyPAWSD940', 'automatic', '86896cc3-5899-4520-bae8-ee1f15cb5e67', 'Tía Chela', '2027-01-07 23:29:05.875+00', NULL, '2027-01-08 00:29:06.379+00', false, false);
INSERT INTO public.share_links VALUES ('852d16da-80e3-40f1-b499-5a378beba66f', '1d3bdd2e-5c8b-4f16-8597-7e839d8c7798', '7wCsr13NA1HZOkXzPwYIJKjtFWlNCz13WP3rsJTvRYo', 'automatic', '86896cc3-5899-4520-bae8-ee1f15cb5e67', 'Tía Chela', '2027-01-07 23:29:07.767+00', NULL, '2027-01-08 00:29:08.543+00', false, false);
INSERT INTO public.share_links VALUES ('2d4c0881-6c9b-49cb-b43c-356f68b3d9e1', '8ac43650-6cb2-4f2b-923c-34f49b1317ce', 'bSroaPYRY9dJ8XfISUkydI8FewBVTlVmM-2wkHo58Mw', 'automatic', '86896cc3-5899-4520-bae8-ee1f15cb5e67', 'Tía Chela', '2027-01-07 23:29:09.931+00', NULL, '2027-01-08 00:29:10.357+00', false, false);
INSERT INTO public.share_links VALUES ('4d3e46ea-af38-4596-aa47-ff6da93ef6da', 'f2ac4c04-29cb-4566-b3f0-be73a16252c6', '80DQmv605B22THyI69kLG403aG7ej3ls_-rf9oEkPQM', 'automatic', '86896cc3-5899-4520-bae8-ee1f15cb5e67', 'Tía Chela', '2027-01-07 23:29:11.781+00', NULL, '2027-01-08 00:29:11.999+00', false, false);
INSERT INTO public.share_links VALUES ('8285b0fd-1f3e-49f2-aed8-5c8debca85bc', '0c755018-5bda-435d-b634-80e2901a9bd8', '2fMVBERqSxtlZIzr4RqgAe2qznxghrz4072cXHTeD8w', 'automatic', '86896cc3-5899-4520-bae8-ee1f15cb5e67', 'Tía Chela', '2027-01-07 23:29:14.164+00', NULL, NULL, false, false);
INSERT INTO public.share_links VALUES ('37bcb485-0eee-4ee6-8a08-9a44ff7892ed', '0c755018-5bda-435d-b634-80e2901a9bd8', 'juHLCXctFUhFzaLOkE8WPbrld9IcibokdQcxUqTumNY', 'app', NULL, NULL, '2027-01-07 23:29:14.62+00', '2027-01-07 23:29:14.667+00', NULL, false, false);
INSERT INTO public.share_links VALUES ('9c22ee1e-f713-4ea1-bbb3-225c63f19f96', '0c755018-5bda-435d-b634-80e2901a9bd8', 'n9aDpsE4m99HdW4KJmq22QRpYMq5c7B8w_kBhbe7m3E', 'emergency', '86896cc3-5899-4520-bae8-ee1f15cb5e67', 'Tía Chela', '2027-01-07 23:29:14.787+00', NULL, NULL, false, false);
INSERT INTO public.sign_in_codes VALUES ('dFF5dhF-2212Dvz1JHYQx93jpe8Kh5BlgK6x1VsAltE', 'IStH0GxUn5t1NF7koBVj_8uAfWxUfwdbgRb1XrwWeM8', 0, '2027-01-07 23:34:16.735+00');
INSERT INTO public.street_spots VALUES ('b58c2815c3564901', '(-99.13,19.4)');
INSERT INTO public.support_tickets OVERRIDING SYSTEM VALUE VALUES ('d8513e98-24d6-4ba1-bda9-7556226eb392', 1, '58a2f92a-d0cd-4065-be9c-3019c2915739', '028932ce-f205-4203-ae3f-e01bd5970b5a', 'lost_item', 'Olvidé mi paraguas', 'open', false, '2027-01-07 23:29:14.928+00', '2027-01-07 23:29:17.272+00');
INSERT INTO public.ticket_replies OVERRIDING SYSTEM VALUE VALUES ('8572d870-ff95-45be-bac0-9c834eee81ea', 1, 'd8513e98-24d6-4ba1-bda9-7556226eb392', 'passenger', 'Es morado', '2027-01-07 23:29:14.988+00');
INSERT INTO public.ticket_replies OVERRIDING SYSTEM VALUE VALUES ('7832e8a2-a448-458e-836b-a93ee311877b', 2, 'd8513e98-24d6-4ba1-bda9-7556226eb392', 'passenger', 'Tiene mango de madera', '2027-01-07 23:29:17.272+00');
INSERT INTO public.trail_points VALUES ('0c755018-5bda-435d-b634-80e2901a9bd8', '2027-01-07 23:29:14.452+00', 19.4184, -99.1601, 0);
INSERT INTO public.trip_events VALUES ('028932ce-f205-4203-ae3f-e01bd5970b5a', 1, 'requested', 'passenger', NULL, NULL, '2027-01-07 23:29:05.106+00');
INSERT INTO public.trip_events VALUES ('028932ce-f205-4203-ae3f-e01bd5970b5a', 2, 'searching', 'passenger', NULL, NULL, '2027-01-07 23:29:05.195+00');
INSERT INTO public.trip_events VALUES ('028932ce-f205-4203-ae3f-e01bd5970b5a', 3, 'driver_assigned', 'driver', 'c543356d-d61e-44c4-8be5-f84862262cf9', NULL, '2027-01-07 23:29:05.711+00');
INSERT INTO public.trip_events VALUES ('028932ce-f205-4203-ae3f-e01bd5970b5a', 5, 'driver_arrived', 'driver', 'c543356d-d61e-44c4-8be5-f84862262cf9', NULL, '2027-01-07 23:29:06.045+00');
INSERT INTO public.trip_events VALUES ('028932ce-f205-4203-ae3f-e01bd5970b5a', 6, 'in_progress', 'driver', 'c543356d-d61e-44c4-8be5-f84862262cf9', NULL, '2027-01-07 23:29:06.26+00');
INSERT INTO public.trip_events VALUES ('028932ce-f205-4203-ae3f-e01bd5970b5a', 7, 'completed', 'driver', 'c543356d-d61e-44c4-8be5-f84862262cf9', NULL, '2027-01-07 23:29:06.379+00');
INSERT INTO public.trip_events VALUES ('1d3bdd2e-5c8b-4f16-8597-7e839d8c7798', 1, 'requested', 'passenger', NULL, NULL, '2027-01-07 23:29:07.295+00');
INSERT INTO public.trip_events VALUES ('1d3bdd2e-5c8b-4f16-8597-7e839d8c7798', 2, 'searching', 'passenger', NULL, NULL, '2027-01-07 23:29:07.311+00');
INSERT INTO public.trip_events VALUES ('1d3bdd2e-5c8b-4f16-8597-7e839d8c7798', 3, 'driver_assigned', 'driver', 'c543356d-d61e-44c4-8be5-f84862262cf9', NULL, '2027-01-07 23:29:07.67+00');
INSERT INTO public.trip_events VALUES ('1d3bdd2e-5c8b-4f16-8597-7e839d8c7798', 5, 'driver_arrived', 'driver', 'c543356d-d61e-44c4-8be5-f84862262cf9', NULL, '2027-01-07 23:29:07.905+00');
INSERT INTO public.trip_events VALUES ('1d3bdd2e-5c8b-4f16-8597-7e839d8c7798', 6, 'in_progress', 'driver', 'c543356d-d61e-44c4-8be5-f84862262cf9', NULL, '2027-01-07 23:29:08.302+00');
INSERT INTO public.trip_events VALUES ('1d3bdd2e-5c8b-4f16-8597-7e839d8c7798', 7, 'completed', 'driver', 'c543356d-d61e-44c4-8be5-f84862262cf9', NULL, '2027-01-07 23:29:08.543+00');
INSERT INTO public.trip_events VALUES ('8ac43650-6cb2-4f2b-923c-34f49b1317ce', 1, 'requested', 'passenger', NULL, NULL, '2027-01-07 23:29:09.453+00');
INSERT INTO public.trip_events VALUES ('8ac43650-6cb2-4f2b-923c-34f49b1317ce', 2, 'searching', 'passenger', NULL, NULL, '2027-01-07 23:29:09.489+00');
INSERT INTO public.trip_events VALUES ('8ac43650-6cb2-4f2b-923c-34f49b1317ce', 3, 'driver_assigned', 'driver', 'c543356d-d61e-44c4-8be5-f84862262cf9', NULL, '2027-01-07 23:29:09.807+00');
INSERT INTO public.trip_events VALUES ('8ac43650-6cb2-4f2b-923c-34f49b1317ce', 5, 'driver_arrived', 'driver', 'c543356d-d61e-44c4-8be5-f84862262cf9', NULL, '2027-01-07 23:29:10.114+00');
INSERT INTO public.trip_events VALUES ('8ac43650-6cb2-4f2b-923c-34f49b1317ce', 6, 'in_progress', 'driver', 'c543356d-d61e-44c4-8be5-f84862262cf9', NULL, '2027-01-07 23:29:10.254+00');
INSERT INTO public.trip_events VALUES ('8ac43650-6cb2-4f2b-923c-34f49b1317ce', 7, 'completed', 'driver', 'c543356d-d61e-44c4-8be5-f84862262cf9', NULL, '2027-01-07 23:29:10.357+00');
INSERT INTO public.trip_events VALUES ('f2ac4c04-29cb-4566-b3f0-be73a16252c6', 1, 'requested', 'passenger', NULL, NULL, '2027-01-07 23:29:11.249+00');
INSERT INTO public.trip_events VALUES ('f2ac4c04-29cb-4566-b3f0-be73a16252c6', 2, 'searching', 'passenger', NULL, NULL, '2027-01-07 23:29:11.267+00');
INSERT INTO public.trip_events VALUES ('f2ac4c04-29cb-4566-b3f0-be73a16252c6', 3, 'driver_assigned', 'driver', 'c543356d-d61e-44c4-8be5-f84862262cf9', NULL, '2027-01-07 23:29:11.664+00');
INSERT INTO public.trip_events VALUES ('f2ac4c04-29cb-4566-b3f0-be73a16252c6', 5, 'driver_arrived', 'driver', 'c543356d-d61e-44c4-8be5-f84862262cf9', NULL, '2027-01-07 23:29:11.871+00');
INSERT INTO public.trip_events VALUES ('f2ac4c04-29cb-4566-b3f0-be73a16252c6', 6, 'in_progress', 'driver', 'c543356d-d61e-44c4-8be5-f84862262cf9', NULL, '2027-01-07 23:29:11.93+00');
INSERT INTO public.trip_events VALUES ('f2ac4c04-29cb-4566-b3f0-be73a16252c6', 7, 'completed', 'driver', 'c543356d-d61e-44c4-8be5-f84862262cf9', NULL, '2027-01-07 23:29:11.999+00');
INSERT INTO public.trip_events VALUES ('18d3ae00-fbf4-439a-83db-51ada590f60e', 1, 'scheduled', 'passenger', NULL, NULL, '2027-01-07 23:29:13.233+00');
INSERT INTO public.trip_events VALUES ('0c755018-5bda-435d-b634-80e2901a9bd8', 1, 'requested', 'passenger', NULL, NULL, '2027-01-07 23:29:13.726+00');
INSERT INTO public.trip_events VALUES ('0c755018-5bda-435d-b634-80e2901a9bd8', 2, 'searching', 'passenger', NULL, NULL, '2027-01-07 23:29:13.767+00');
INSERT INTO public.trip_events VALUES ('0c755018-5bda-435d-b634-80e2901a9bd8', 3, 'driver_assigned', 'driver', 'c543356d-d61e-44c4-8be5-f84862262cf9', NULL, '2027-01-07 23:29:14.103+00');
INSERT INTO public.trip_events VALUES ('0c755018-5bda-435d-b634-80e2901a9bd8', 5, 'driver_arrived', 'driver', 'c543356d-d61e-44c4-8be5-f84862262cf9', NULL, '2027-01-07 23:29:14.242+00');
INSERT INTO public.trip_events VALUES ('7085979d-3829-4a81-b386-116688952363', 1, 'requested', 'passenger', NULL, NULL, '2027-01-07 23:29:17.161+00');
INSERT INTO public.trip_events VALUES ('7085979d-3829-4a81-b386-116688952363', 2, 'searching', 'passenger', NULL, NULL, '2027-01-07 23:29:17.165+00');
INSERT INTO public.trip_totals VALUES ('58a2f92a-d0cd-4065-be9c-3019c2915739', 4, 3.052);
INSERT INTO public.trips OVERRIDING SYSTEM VALUE VALUES ('7085979d-3829-4a81-b386-116688952363', 7, 'dafb7c3f-052f-4b41-b1c8-ea3d7cccd0e3', 'bfbe002e-0576-4b76-b93e-5bc510161201', '27e3ff5b-0a32-4c53-935c-040358c40726', '7b2fbad9-ca5b-4087-bcff-31553d6bead5', '{"code": "parcel", "label": "Paquetería", "seats": 0}', '{"lat": 19.4184, "lng": -99.1601, "address": "Orizaba y Álvaro Obregón"}', '{"lat": 19.4346, "lng": -99.1413, "address": "Palacio de Bellas Artes"}', NULL, -360, '_qe`d@fagc|D|MvcAzMxcA|MvcA|MvcAox@dM}TjDqf@uHug@}H_WaHa\_J}c@_M_aA}WcL_Dua@cLJWl@sHm@sHeCsGmE}EcGkCaHq@uEb@kALcGjCmE|EaAdCMGqi@gV}SmJo~@wa@gDyAgy@{^o^eP__@oPwx@q^yDeBm~@ua@mSeJeh@oUWs@uXgv@oCuHeTol@mM_^}CuIiEqLiWis@k@}AuGsQjCkAlE{EdCuGXsDR_Cm@sHeCsGsB{ByAaBkBy@wCqAaHq@_Hp@wB~@}Owc@cDcJcLk[gFyNwVkr@y@}BmAkDaV}p@wOgc@_Zoy@xK{mAzNg`BxCw\~IqbAzNi`BxNg`BrEwg@', 4237, 825, 330, '{"perKm": 560, "perMin": 170, "minFare": 4000, "baseFare": 1200}', 5900, 0.763, 'searching', 2, '2027-01-07 23:32:17.165+00', '2027-01-07 23:29:32.241+00', 'e34a74cb-3b19-48a8-bef7-865df6f6ce64', '{"kind": "cash", "label": "Efectivo", "last4": null}', 'pending', NULL, NULL, NULL, 0, NULL, 'Doña Mari', '+525546635805', 'Frágil', NULL, NULL, NULL, 0, '2027-01-07 23:29:17.161+00', '2027-01-07 23:29:17.165+00', NULL, NULL, NULL, NULL, NULL, NULL, NULL, 0, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL);
INSERT INTO public.trips OVERRIDING SYSTEM VALUE VALUES ('f2ac4c04-29cb-4566-b3f0-be73a16252c6', 4, '3476859c-ab9b-4ec7-9bdf-df561ed5e94b', '58a2f92a-d0cd-4065-be9c-3019c2915739', '27e3ff5b-0a32-4c53-935c-040358c40726', '31b51f91-fbcd-4a4c-845f-8bea9d028479', '{"code": "car", "label": "Auto", "seats": 4}', '{"lat": 19.4184, "lng": -99.1601, "address": "Orizaba y Álvaro Obregón"}', '{"lat": 19.4346, "lng": -99.1413, "address": "Palacio de Bellas Artes"}', NULL, -360, '_qe`d@fagc|D|MvcAzMxcA|MvcA|MvcAox@dM}TjDqf@uHug@}H_WaHa\_J}c@_M_aA}WcL_Dua@cLJWl@sHm@sHeCsGmE}EcGkCaHq@uEb@kALcGjCmE|EaAdCMGqi@gV}SmJo~@wa@gDyAgy@{^o^eP__@oPwx@q^yDeBm~@ua@mSeJeh@oUWs@uXgv@oCuHeTol@mM_^}CuIiEqLiWis@k@}AuGsQjCkAlE{EdCuGXsDR_Cm@sHeCsGsB{ByAaBkBy@wCqAaHq@_Hp@wB~@}Owc@cDcJcLk[gFyNwVkr@y@}BmAkDaV}p@wOgc@_Zoy@xK{mAzNg`BxCw\~IqbAzNi`BxNg`BrEwg@', 4237, 825, 330, '{"perKm": 620, "perMin": 210, "minFare": 4500, "baseFare": 1500}', 7000, 0.763, 'completed', 9, NULL, NULL, '57d78f80-9b61-4ded-b323-0187bab87d6c', '{"kind": "card", "label": "Visa", "last4": "0341"}', 'failed', 'c543356d-d61e-44c4-8be5-f84862262cf9', '{"id": "c543356d-d61e-44c4-8be5-f84862262cf9", "name": "Rocío Hernández", "plate": "A12-BCD", "rating": 4.9, "photoUrl": "http://localhost:36321/dev/portraits/00000000-0000-4000-8000-000000000000.svg", "vehicleMake": "Nissan Versa", "vehicleColor": "gris", "vehicleTypeId": "31b51f91-fbcd-4a4c-845f-8bea9d028479"}', '{"polyline": "_qe`d@fagc|D|MvcAzMxcA|MvcA|MvcAox@dM}TjDqf@uHug@}H_WaHa\\_J}c@_M_aA}WcL_Dua@cLJWl@sHm@sHeCsGmE}EcGkCaHq@uEb@kALcGjCmE|EaAdCMGqi@gV}SmJo~@wa@gDyAgy@{^o^eP__@oPwx@q^yDeBm~@ua@mSeJeh@oUWs@uXgv@oCuHeTol@mM_^}CuIiEqLiWis@k@}AuGsQjCkAlE{EdCuGXsDR_Cm@sHeCsGsB{ByAaBkBy@wCqAaHq@_Hp@wB~@}Owc@cDcJcLk[gFyNwVkr@y@}BmAkDaV}p@wOgc@_Zoy@xK{mAzNg`BxCw\\~IqbAzNi`BxNg`BrEwg@", "distanceM": 4237, "durationS": 825}', 0, NULL, NULL, NULL, NULL, NULL, NULL, NULL, 0, '2027-01-07 23:29:11.249+00', '2027-01-07 23:29:11.267+00', '2027-01-07 23:29:11.664+00', '2027-01-07 23:29:11.871+00', '2027-01-07 23:29:11.93+00', '2027-01-07 23:29:11.999+00', '2027-01-07 23:29:11.999+00', NULL, NULL, 0, '2027-01-07 23:29:11.793+00', NULL, NULL, NULL, NULL, NULL, NULL, '2027-01-07 23:34:12.034+00', '{"at": "2027-01-07T23:29:11.400Z", "lat": 19.4184, "lng": -99.1601, "heading": 0}');
INSERT INTO public.trips OVERRIDING SYSTEM VALUE VALUES ('1d3bdd2e-5c8b-4f16-8597-7e839d8c7798', 2, 'b1b841f1-d1ea-41e8-b90a-37376450b1e9', '58a2f92a-d0cd-4065-be9c-3019c2915739', '27e3ff5b-0a32-4c53-935c-040358c40726', '31b51f91-fbcd-4a4c-845f-8bea9d028479', '{"code": "car", "label": "Auto", "seats": 4}', '{"lat": 19.4184, "lng": -99.1601, "address": "Orizaba y Álvaro Obregón"}', '{"lat": 19.4346, "lng": -99.1413, "address": "Palacio de Bellas Artes"}', NULL, -360, '_qe`d@fagc|D|MvcAzMxcA|MvcA|MvcAox@dM}TjDqf@uHug@}H_WaHa\_J}c@_M_aA}WcL_Dua@cLJWl@sHm@sHeCsGmE}EcGkCaHq@uEb@kALcGjCmE|EaAdCMGqi@gV}SmJo~@wa@gDyAgy@{^o^eP__@oPwx@q^yDeBm~@ua@mSeJeh@oUWs@uXgv@oCuHeTol@mM_^}CuIiEqLiWis@k@}AuGsQjCkAlE{EdCuGXsDR_Cm@sHeCsGsB{ByAaBkBy@wCqAaHq@_Hp@wB~@}Owc@cDcJcLk[gFyNwVkr@y@}BmAkDaV}p@wOgc@_Zoy@xK{mAzNg`BxCw\~IqbAzNi`BxNg`BrEwg@', 4237, 825, 330, '{"perKm": 620, "perMin": 210, "minFare": 4500, "baseFare": 1500}', 7000, 0.763, 'completed', 7, NULL, NULL, '1b641dce-3838-40b1-a9ee-644f6e2ea7f7', '{"kind": "corporate", "label": "Textiles Maguey", "last4": null}', 'billed_to_company', 'c543356d-d61e-44c4-8be5-f84862262cf9', '{"id": "c543356d-d61e-44c4-8be5-f84862262cf9", "name": "Rocío Hernández", "plate": "A12-BCD", "rating": 4.9, "photoUrl": "http://localhost:36321/dev/portraits/00000000-0000-4000-8000-000000000000.svg", "vehicleMake": "Nissan Versa", "vehicleColor": "gris", "vehicleTypeId": "31b51f91-fbcd-4a4c-845f-8bea9d028479"}', '{"polyline": "_qe`d@fagc|D|MvcAzMxcA|MvcA|MvcAox@dM}TjDqf@uHug@}H_WaHa\\_J}c@_M_aA}WcL_Dua@cLJWl@sHm@sHeCsGmE}EcGkCaHq@uEb@kALcGjCmE|EaAdCMGqi@gV}SmJo~@wa@gDyAgy@{^o^eP__@oPwx@q^yDeBm~@ua@mSeJeh@oUWs@uXgv@oCuHeTol@mM_^}CuIiEqLiWis@k@}AuGsQjCkAlE{EdCuGXsDR_Cm@sHeCsGsB{ByAaBkBy@wCqAaHq@_Hp@wB~@}Owc@cDcJcLk[gFyNwVkr@y@}BmAkDaV}p@wOgc@_Zoy@xK{mAzNg`BxCw\\~IqbAzNi`BxNg`BrEwg@", "distanceM": 4237, "durationS": 825}', 0, NULL, NULL, NULL, NULL, NULL, NULL, NULL, 0, '2027-01-07 23:29:07.295+00', '2027-01-07 23:29:07.311+00', '2027-01-07 23:29:07.67+00', '2027-01-07 23:29:07.905+00', '2027-01-07 23:29:08.302+00', '2027-01-07 23:29:08.543+00', '2027-01-07 23:29:08.543+00', NULL, NULL, 0, '2027-01-07 23:29:07.777+00', NULL, NULL, NULL, NULL, NULL, NULL, '2027-01-07 23:34:08.64+00', '{"at": "2027-01-07T23:29:07.395Z", "lat": 19.4184, "lng": -99.1601, "heading": 0}');
INSERT INTO public.trips OVERRIDING SYSTEM VALUE VALUES ('8ac43650-6cb2-4f2b-923c-34f49b1317ce', 3, '2245aa67-19b1-4b59-931c-131f34fe09a4', '58a2f92a-d0cd-4065-be9c-3019c2915739', '27e3ff5b-0a32-4c53-935c-040358c40726', '31b51f91-fbcd-4a4c-845f-8bea9d028479', '{"code": "car", "label": "Auto", "seats": 4}', '{"lat": 19.4184, "lng": -99.1601, "address": "Orizaba y Álvaro Obregón"}', '{"lat": 19.4346, "lng": -99.1413, "address": "Palacio de Bellas Artes"}', NULL, -360, '_qe`d@fagc|D|MvcAzMxcA|MvcA|MvcAox@dM}TjDqf@uHug@}H_WaHa\_J}c@_M_aA}WcL_Dua@cLJWl@sHm@sHeCsGmE}EcGkCaHq@uEb@kALcGjCmE|EaAdCMGqi@gV}SmJo~@wa@gDyAgy@{^o^eP__@oPwx@q^yDeBm~@ua@mSeJeh@oUWs@uXgv@oCuHeTol@mM_^}CuIiEqLiWis@k@}AuGsQjCkAlE{EdCuGXsDR_Cm@sHeCsGsB{ByAaBkBy@wCqAaHq@_Hp@wB~@}Owc@cDcJcLk[gFyNwVkr@y@}BmAkDaV}p@wOgc@_Zoy@xK{mAzNg`BxCw\~IqbAzNi`BxNg`BrEwg@', 4237, 825, 330, '{"perKm": 620, "perMin": 210, "minFare": 4500, "baseFare": 1500}', 7000, 0.763, 'completed', 7, NULL, NULL, 'c9a8b18e-ed38-402b-8f61-6bc64efd7bbf', '{"kind": "transfer", "label": "Transferencia", "last4": null}', 'awaiting_transfer', 'c543356d-d61e-44c4-8be5-f84862262cf9', '{"id": "c543356d-d61e-44c4-8be5-f84862262cf9", "name": "Rocío Hernández", "plate": "A12-BCD", "rating": 4.9, "photoUrl": "http://localhost:36321/dev/portraits/00000000-0000-4000-8000-000000000000.svg", "vehicleMake": "Nissan Versa", "vehicleColor": "gris", "vehicleTypeId": "31b51f91-fbcd-4a4c-845f-8bea9d028479"}', '{"polyline": "_qe`d@fagc|D|MvcAzMxcA|MvcA|MvcAox@dM}TjDqf@uHug@}H_WaHa\\_J}c@_M_aA}WcL_Dua@cLJWl@sHm@sHeCsGmE}EcGkCaHq@uEb@kALcGjCmE|EaAdCMGqi@gV}SmJo~@wa@gDyAgy@{^o^eP__@oPwx@q^yDeBm~@ua@mSeJeh@oUWs@uXgv@oCuHeTol@mM_^}CuIiEqLiWis@k@}AuGsQjCkAlE{EdCuGXsDR_Cm@sHeCsGsB{ByAaBkBy@wCqAaHq@_Hp@wB~@}Owc@cDcJcLk[gFyNwVkr@y@}BmAkDaV}p@wOgc@_Zoy@xK{mAzNg`BxCw\\~IqbAzNi`BxNg`BrEwg@", "distanceM": 4237, "durationS": 825}', 0, NULL, NULL, NULL, NULL, NULL, NULL, NULL, 0, '2027-01-07 23:29:09.453+00', '2027-01-07 23:29:09.489+00', '2027-01-07 23:29:09.807+00', '2027-01-07 23:29:10.114+00', '2027-01-07 23:29:10.254+00', '2027-01-07 23:29:10.357+00', '2027-01-07 23:29:10.357+00', NULL, NULL, 0, '2027-01-07 23:29:09.945+00', NULL, NULL, NULL, NULL, NULL, NULL, '2027-01-07 23:34:10.521+00', '{"at": "2027-01-07T23:29:09.617Z", "lat": 19.4184, "lng": -99.1601, "heading": 0}');
INSERT INTO public.trips OVERRIDING SYSTEM VALUE VALUES ('18d3ae00-fbf4-439a-83db-51ada590f60e', 5, 'dca775d0-8f9f-450a-87ed-a6c67711413d', '58a2f92a-d0cd-4065-be9c-3019c2915739', '27e3ff5b-0a32-4c53-935c-040358c40726', '31b51f91-fbcd-4a4c-845f-8bea9d028479', '{"code": "car", "label": "Auto", "seats": 4}', '{"lat": 19.4184, "lng": -99.1601, "address": "Orizaba y Álvaro Obregón"}', '{"lat": 19.4346, "lng": -99.1413, "address": "Palacio de Bellas Artes"}', '2027-01-08 23:29:12.718+00', -360, '_qe`d@fagc|D|MvcAzMxcA|MvcA|MvcAox@dM}TjDqf@uHug@}H_WaHa\_J}c@_M_aA}WcL_Dua@cLJWl@sHm@sHeCsGmE}EcGkCaHq@uEb@kALcGjCmE|EaAdCMGqi@gV}SmJo~@wa@gDyAgy@{^o^eP__@oPwx@q^yDeBm~@ua@mSeJeh@oUWs@uXgv@oCuHeTol@mM_^}CuIiEqLiWis@k@}AuGsQjCkAlE{EdCuGXsDR_Cm@sHeCsGsB{ByAaBkBy@wCqAaHq@_Hp@wB~@}Owc@cDcJcLk[gFyNwVkr@y@}BmAkDaV}p@wOgc@_Zoy@xK{mAzNg`BxCw\~IqbAzNi`BxNg`BrEwg@', 4237, 825, 330, '{"perKm": 620, "perMin": 210, "minFare": 4500, "baseFare": 1500}', 7000, 0.763, 'scheduled', 1, '2027-01-08 23:14:12.718+00', NULL, '1972a87f-345a-4d79-a258-1849426e4387', '{"kind": "card", "label": "Visa", "last4": "4242"}', 'authorized', NULL, NULL, NULL, 0, NULL, NULL, NULL, NULL, NULL, NULL, NULL, 0, '2027-01-07 23:29:13.232+00', NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, 0, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL);
INSERT INTO public.trips OVERRIDING SYSTEM VALUE VALUES ('028932ce-f205-4203-ae3f-e01bd5970b5a', 1, '5de4c65c-3222-45dc-b231-dcd56e845591', '58a2f92a-d0cd-4065-be9c-3019c2915739', '27e3ff5b-0a32-4c53-935c-040358c40726', '31b51f91-fbcd-4a4c-845f-8bea9d028479', '{"code": "car", "label": "Auto", "seats": 4}', '{"lat": 19.4184, "lng": -99.1601, "address": "Orizaba y Álvaro Obregón"}', '{"lat": 19.4346, "lng": -99.1413, "address": "Palacio de Bellas Artes"}', NULL, -360, '_qe`d@fagc|D|MvcAzMxcA|MvcA|MvcAox@dM}TjDqf@uHug@}H_WaHa\_J}c@_M_aA}WcL_Dua@cLJWl@sHm@sHeCsGmE}EcGkCaHq@uEb@kALcGjCmE|EaAdCMGqi@gV}SmJo~@wa@gDyAgy@{^o^eP__@oPwx@q^yDeBm~@ua@mSeJeh@oUWs@uXgv@oCuHeTol@mM_^}CuIiEqLiWis@k@}AuGsQjCkAlE{EdCuGXsDR_Cm@sHeCsGsB{ByAaBkBy@wCqAaHq@_Hp@wB~@}Owc@cDcJcLk[gFyNwVkr@y@}BmAkDaV}p@wOgc@_Zoy@xK{mAzNg`BxCw\~IqbAzNi`BxNg`BrEwg@', 4237, 825, 330, '{"perKm": 620, "perMin": 210, "minFare": 4500, "baseFare": 1500}', 7000, 0.763, 'completed', 9, NULL, NULL, '1972a87f-345a-4d79-a258-1849426e4387', '{"kind": "card", "label": "Visa", "last4": "4242"}', 'captured', 'c543356d-d61e-44c4-8be5-f84862262cf9', '{"id": "c543356d-d61e-44c4-8be5-f84862262cf9", "name": "Rocío Hernández", "plate": "A12-BCD", "rating": 4.9, "photoUrl": "http://localhost:36321/dev/portraits/00000000-0000-4000-8000-000000000000.svg", "vehicleMake": "Nissan Versa", "vehicleColor": "gris", "vehicleTypeId": "31b51f91-fbcd-4a4c-845f-8bea9d028479"}', '{"polyline": "_qe`d@fagc|D|MvcAzMxcA|MvcA|MvcAox@dM}TjDqf@uHug@}H_WaHa\\_J}c@_M_aA}WcL_Dua@cLJWl@sHm@sHeCsGmE}EcGkCaHq@uEb@kALcGjCmE|EaAdCMGqi@gV}SmJo~@wa@gDyAgy@{^o^eP__@oPwx@q^yDeBm~@ua@mSeJeh@oUWs@uXgv@oCuHeTol@mM_^}CuIiEqLiWis@k@}AuGsQjCkAlE{EdCuGXsDR_Cm@sHeCsGsB{ByAaBkBy@wCqAaHq@_Hp@wB~@}Owc@cDcJcLk[gFyNwVkr@y@}BmAkDaV}p@wOgc@_Zoy@xK{mAzNg`BxCw\\~IqbAzNi`BxNg`BrEwg@", "distanceM": 4237, "durationS": 825}', 0, NULL, NULL, NULL, NULL, 2, 'Frenaba de golpe', NULL, 0, '2027-01-07 23:29:05.105+00', '2027-01-07 23:29:05.195+00', '2027-01-07 23:29:05.711+00', '2027-01-07 23:29:06.045+00', '2027-01-07 23:29:06.26+00', '2027-01-07 23:29:06.379+00', '2027-01-07 23:29:06.379+00', NULL, NULL, 0, '2027-01-07 23:29:05.898+00', NULL, NULL, NULL, NULL, NULL, NULL, '2027-01-07 23:34:06.41+00', '{"at": "2027-01-07T23:29:05.418Z", "lat": 19.4184, "lng": -99.1601, "heading": 0}');
INSERT INTO public.trips OVERRIDING SYSTEM VALUE VALUES ('0c755018-5bda-435d-b634-80e2901a9bd8', 6, 'ff5505a6-897f-4144-9137-9ff9794ed928', '58a2f92a-d0cd-4065-be9c-3019c2915739', '27e3ff5b-0a32-4c53-935c-040358c40726', '31b51f91-fbcd-4a4c-845f-8bea9d028479', '{"code": "car", "label": "Auto", "seats": 4}', '{"lat": 19.4184, "lng": -99.1601, "address": "Orizaba y Álvaro Obregón"}', '{"lat": 19.4346, "lng": -99.1413, "address": "Palacio de Bellas Artes"}', NULL, -360, '_qe`d@fagc|D|MvcAzMxcA|MvcA|MvcAox@dM}TjDqf@uHug@}H_WaHa\_J}c@_M_aA}WcL_Dua@cLJWl@sHm@sHeCsGmE}EcGkCaHq@uEb@kALcGjCmE|EaAdCMGqi@gV}SmJo~@wa@gDyAgy@{^o^eP__@oPwx@q^yDeBm~@ua@mSeJeh@oUWs@uXgv@oCuHeTol@mM_^}CuIiEqLiWis@k@}AuGsQjCkAlE{EdCuGXsDR_Cm@sHeCsGsB{ByAaBkBy@wCqAaHq@_Hp@wB~@}Owc@cDcJcLk[gFyNwVkr@y@}BmAkDaV}p@wOgc@_Zoy@xK{mAzNg`BxCw\~IqbAzNi`BxNg`BrEwg@', 4237, 825, 330, '{"perKm": 620, "perMin": 210, "minFare": 4500, "baseFare": 1500}', 7000, 0.763, 'driver_arrived', 7, NULL, NULL, '1972a87f-345a-4d79-a258-1849426e4387', '{"kind": "card", "label": "Visa", "last4": "4242"}', 'authorized', 'c543356d-d61e-44c4-8be5-f84862262cf9', '{"id": "c543356d-d61e-44c4-8be5-f84862262cf9", "name": "Rocío Hernández", "plate": "A12-BCD", "rating": 4.9, "photoUrl": "http://localhost:36321/dev/portraits/00000000-0000-4000-8000-000000000000.svg", "vehicleMake": "Nissan Versa", "vehicleColor": "gris", "vehicleTypeId": "31b51f91-fbcd-4a4c-845f-8bea9d028479"}', '{"polyline": "_qe`d@fagc|D??", "distanceM": 0, "durationS": 0}', 0, NULL, NULL, NULL, NULL, NULL, NULL, NULL, 0, '2027-01-07 23:29:13.725+00', '2027-01-07 23:29:13.767+00', '2027-01-07 23:29:14.103+00', '2027-01-07 23:29:14.242+00', NULL, NULL, NULL, NULL, NULL, 0, '2027-01-07 23:29:14.172+00', NULL, NULL, NULL, NULL, '2027-01-07 23:29:14.727+00', NULL, NULL, NULL);
INSERT INTO public.users VALUES ('02a6457f-15f8-4962-b39d-205fddd4eb26', '+525550000001', 'Ana Torres', NULL, '4847e144-a765-406a-9d44-75d5f1730514', NULL, 'es', NULL, NULL, '2027-01-07 23:29:01.83+00', NULL);
INSERT INTO public.users VALUES ('d92dbe3f-9e26-4d5d-a911-df9deb0d068c', '+525550000003', 'Marta Ríos', NULL, '8df751c4-701f-4568-93b0-593453844992', NULL, 'es', 'cba00375-3278-49ab-a817-accf4478d8e1', NULL, '2027-01-07 23:29:01.883+00', NULL);
INSERT INTO public.users VALUES ('58a2f92a-d0cd-4065-be9c-3019c2915739', '+525532910013', 'Ana Zúñiga', 'ana@ohtli.example', 'ab0c4b3b-3cff-459a-a341-e7161f63d789', NULL, 'en', 'fba22582-83bc-4120-aba3-3ad14e5e68f9', 'Jrwu-9UZfTCSaOWRxgesh7fvtmgMP2vRJPRUGhg7fKs', '2027-01-07 23:29:02.749+00', NULL);
INSERT INTO public.users VALUES ('bfbe002e-0576-4b76-b93e-5bc510161201', '+525535800491', 'Beto Lara', NULL, 'e34a74cb-3b19-48a8-bef7-865df6f6ce64', NULL, 'en', NULL, 'OR4ZAwXBSy-FNBhQeTHnxPg87x7meh7X-gO7MNuyI08', '2027-01-07 23:29:16.988+00', NULL);
INSERT INTO public.vehicle_types OVERRIDING SYSTEM VALUE VALUES ('31b51f91-fbcd-4a4c-845f-8bea9d028479', '27e3ff5b-0a32-4c53-935c-040358c40726', 'car', 'Auto', 4, 1500, 620, 210, 4500, 0.18, true, 1);
INSERT INTO public.vehicle_types OVERRIDING SYSTEM VALUE VALUES ('32282978-f0f7-41f1-89f6-159ff211df28', '27e3ff5b-0a32-4c53-935c-040358c40726', 'van', 'Van', 6, 2500, 1000, 330, 7500, 0.25, true, 2);
INSERT INTO public.vehicle_types OVERRIDING SYSTEM VALUE VALUES ('a181bb69-745f-4f3e-80a7-9ab293fb9fdf', '27e3ff5b-0a32-4c53-935c-040358c40726', 'foreigner', 'Turista', 4, 3000, 850, 300, 8000, 0.18, true, 3);
INSERT INTO public.vehicle_types OVERRIDING SYSTEM VALUE VALUES ('7b2fbad9-ca5b-4087-bcff-31553d6bead5', '27e3ff5b-0a32-4c53-935c-040358c40726', 'parcel', 'Paquetería', 0, 1200, 560, 170, 4000, 0.18, true, 4);
INSERT INTO public.vehicle_types OVERRIDING SYSTEM VALUE VALUES ('96b8ba63-54af-4f2f-a84d-d3b326873b83', '4a97b8d5-6060-467b-ade1-4afbad71eb51', 'car', 'Auto', 4, 1200, 540, 190, 3800, 0.18, true, 5);
INSERT INTO public.vehicle_types OVERRIDING SYSTEM VALUE VALUES ('18747f7d-086e-4ad0-bc2f-8f5e1f86b321', '4a97b8d5-6060-467b-ade1-4afbad71eb51', 'executive', 'Ejecutivo', 4, 2800, 950, 320, 8000, 0.22, true, 6);
INSERT INTO public.vehicle_types OVERRIDING SYSTEM VALUE VALUES ('2a4a092f-d431-4c42-bbe8-d06d05261af1', '4a97b8d5-6060-467b-ade1-4afbad71eb51', 'van', 'Van', 6, 2200, 900, 300, 7000, 0.25, false, 7);
SELECT pg_catalog.setval('public.audit_entries_serial_seq', 4, true);
SELECT pg_catalog.setval('public.company_leads_serial_seq', 1, true);
SELECT pg_catalog.setval('public.ledger_entries_serial_seq', 9, true);
SELECT pg_catalog.setval('public.map_imports_serial_seq', 1, true);
SELECT pg_catalog.setval('public.support_tickets_number_seq', 1, true);
SELECT pg_catalog.setval('public.ticket_replies_serial_seq', 2, true);
SELECT pg_catalog.setval('public.trips_serial_seq', 7, true);
SELECT pg_catalog.setval('public.vehicle_types_serial_seq', 7, true);
ALTER TABLE ONLY pgboss.archive
    ADD CONSTRAINT archive_pkey PRIMARY KEY (name, id);
ALTER TABLE ONLY pgboss.job
    ADD CONSTRAINT job_pkey PRIMARY KEY (name, id);
ALTER TABLE ONLY pgboss.j41d4be110abafd3ae3a96e3a8f6211207c9ad34052d245fb3f71858e
    ADD CONSTRAINT j41d4be110abafd3ae3a96e3a8f6211207c9ad34052d245fb3f71858e_pkey PRIMARY KEY (name, id);
ALTER TABLE ONLY pgboss.j6405009f7c46bde42cb726528becd0cc6a8591ec8507653bd3b1b1e9
    ADD CONSTRAINT j6405009f7c46bde42cb726528becd0cc6a8591ec8507653bd3b1b1e9_pkey PRIMARY KEY (name, id);
ALTER TABLE ONLY pgboss.j9d325a517e583fa73d6239797f0e1366e0eb6de632d3987be5007942
    ADD CONSTRAINT j9d325a517e583fa73d6239797f0e1366e0eb6de632d3987be5007942_pkey PRIMARY KEY (name, id);
ALTER TABLE ONLY pgboss.jd96e6d5712896fb82218e0e85e7311302969a096f38ee2ce33d48e9e
    ADD CONSTRAINT jd96e6d5712896fb82218e0e85e7311302969a096f38ee2ce33d48e9e_pkey PRIMARY KEY (name, id);
ALTER TABLE ONLY pgboss.queue
    ADD CONSTRAINT queue_pkey PRIMARY KEY (name);
ALTER TABLE ONLY pgboss.schedule
    ADD CONSTRAINT schedule_pkey PRIMARY KEY (name);
ALTER TABLE ONLY pgboss.subscription
    ADD CONSTRAINT subscription_pkey PRIMARY KEY (event, name);
ALTER TABLE ONLY pgboss.version
    ADD CONSTRAINT version_pkey PRIMARY KEY (version);
ALTER TABLE ONLY public.audit_entries
    ADD CONSTRAINT audit_entries_pkey PRIMARY KEY (id);
ALTER TABLE ONLY public.audit_entries
    ADD CONSTRAINT audit_entries_serial_key UNIQUE (serial);
ALTER TABLE ONLY public.boundary_uploads
    ADD CONSTRAINT boundary_uploads_pkey PRIMARY KEY (id);
ALTER TABLE ONLY public.cities
    ADD CONSTRAINT cities_name_key UNIQUE (name);
ALTER TABLE ONLY public.cities
    ADD CONSTRAINT cities_pkey PRIMARY KEY (id);
ALTER TABLE ONLY public.company_accounts
    ADD CONSTRAINT company_accounts_pkey PRIMARY KEY (id);
ALTER TABLE ONLY public.company_leads
    ADD CONSTRAINT company_leads_pkey PRIMARY KEY (id);
ALTER TABLE ONLY public.deposits
    ADD CONSTRAINT deposits_fingerprint_key UNIQUE (fingerprint);
ALTER TABLE ONLY public.deposits
    ADD CONSTRAINT deposits_pkey PRIMARY KEY (id);
ALTER TABLE ONLY public.driver_positions
    ADD CONSTRAINT driver_positions_pkey PRIMARY KEY (driver_id);
ALTER TABLE ONLY public.drivers
    ADD CONSTRAINT drivers_pkey PRIMARY KEY (id);
ALTER TABLE ONLY public.drivers
    ADD CONSTRAINT drivers_token_hash_key UNIQUE (token_hash);
ALTER TABLE ONLY public.dues
    ADD CONSTRAINT dues_pkey PRIMARY KEY (trip_id);
ALTER TABLE ONLY public.emergency_contacts
    ADD CONSTRAINT emergency_contacts_pkey PRIMARY KEY (id);
ALTER TABLE ONLY public.emergency_contacts
    ADD CONSTRAINT emergency_contacts_user_id_phone_key UNIQUE (user_id, phone);
ALTER TABLE ONLY public.holds
    ADD CONSTRAINT holds_order_id_key UNIQUE (order_id);
ALTER TABLE ONLY public.holds
    ADD CONSTRAINT holds_pkey PRIMARY KEY (id);
ALTER TABLE ONLY public.ledger_entries
    ADD CONSTRAINT ledger_entries_pkey PRIMARY KEY (id);
ALTER TABLE ONLY public.map_imports
    ADD CONSTRAINT map_imports_pkey PRIMARY KEY (serial);
ALTER TABLE ONLY public.map_tiles
    ADD CONSTRAINT map_tiles_pkey PRIMARY KEY (z, x, y);
ALTER TABLE ONLY public.migrations
    ADD CONSTRAINT migrations_pkey PRIMARY KEY (name);
ALTER TABLE ONLY public.offers
    ADD CONSTRAINT offers_pkey PRIMARY KEY (id);
ALTER TABLE ONLY public.operator_sessions
    ADD CONSTRAINT operator_sessions_pkey PRIMARY KEY (token_hash);
ALTER TABLE ONLY public.operators
    ADD CONSTRAINT operators_email_key UNIQUE (email);
ALTER TABLE ONLY public.operators
    ADD CONSTRAINT operators_pkey PRIMARY KEY (id);
ALTER TABLE ONLY public.payment_methods
    ADD CONSTRAINT payment_methods_pkey PRIMARY KEY (id);
ALTER TABLE ONLY public.payment_setups
    ADD CONSTRAINT payment_setups_pkey PRIMARY KEY (id);
ALTER TABLE ONLY public.places
    ADD CONSTRAINT places_pkey PRIMARY KEY (map_id, id);
ALTER TABLE ONLY public.quotas
    ADD CONSTRAINT quotas_pkey PRIMARY KEY (key);
ALTER TABLE ONLY public.quotes
    ADD CONSTRAINT quotes_pkey PRIMARY KEY (id);
ALTER TABLE ONLY public.safety_alerts
    ADD CONSTRAINT safety_alerts_pkey PRIMARY KEY (id);
ALTER TABLE ONLY public.safety_choices
    ADD CONSTRAINT safety_choices_pkey PRIMARY KEY (user_id);
ALTER TABLE ONLY public.saved_places
    ADD CONSTRAINT saved_places_pkey PRIMARY KEY (id);
ALTER TABLE ONLY public.saved_places
    ADD CONSTRAINT saved_places_user_id_kind_name_key UNIQUE (user_id, kind, name);
ALTER TABLE ONLY public.share_links
    ADD CONSTRAINT share_links_pkey PRIMARY KEY (id);
ALTER TABLE ONLY public.share_links
    ADD CONSTRAINT share_links_token_hash_key UNIQUE (token_hash);
ALTER TABLE ONLY public.sign_in_codes
    ADD CONSTRAINT sign_in_codes_pkey PRIMARY KEY (phone_hash);
ALTER TABLE ONLY public.support_tickets
    ADD CONSTRAINT support_tickets_pkey PRIMARY KEY (id);
ALTER TABLE ONLY public.ticket_replies
    ADD CONSTRAINT ticket_replies_pkey PRIMARY KEY (id);
ALTER TABLE ONLY public.trail_points
    ADD CONSTRAINT trail_points_pkey PRIMARY KEY (trip_id, at);
ALTER TABLE ONLY public.trip_events
    ADD CONSTRAINT trip_events_pkey PRIMARY KEY (trip_id, version);
ALTER TABLE ONLY public.trip_followers
    ADD CONSTRAINT trip_followers_pkey PRIMARY KEY (id);
ALTER TABLE ONLY public.trip_totals
    ADD CONSTRAINT trip_totals_pkey PRIMARY KEY (user_id);
ALTER TABLE ONLY public.trips
    ADD CONSTRAINT trips_pkey PRIMARY KEY (id);
ALTER TABLE ONLY public.trips
    ADD CONSTRAINT trips_quote_id_key UNIQUE (quote_id);
ALTER TABLE ONLY public.users
    ADD CONSTRAINT users_phone_key UNIQUE (phone);
ALTER TABLE ONLY public.users
    ADD CONSTRAINT users_pkey PRIMARY KEY (id);
ALTER TABLE ONLY public.users
    ADD CONSTRAINT users_token_hash_key UNIQUE (token_hash);
ALTER TABLE ONLY public.vehicle_types
    ADD CONSTRAINT vehicle_types_city_id_code_key UNIQUE (city_id, code);
ALTER TABLE ONLY public.vehicle_types
    ADD CONSTRAINT vehicle_types_pkey PRIMARY KEY (id);
CREATE INDEX archive_i1 ON pgboss.archive USING btree (archived_on);
CREATE UNIQUE INDEX j41d4be110abafd3ae3a96e3a8f6211207c9ad34052d245fb3f71858e_i1 ON pgboss.j41d4be110abafd3ae3a96e3a8f6211207c9ad34052d245fb3f71858e USING btree (name, COALESCE(singleton_key, ''::text)) WHERE ((state = 'created'::pgboss.job_state) AND (policy = 'short'::text));
CREATE UNIQUE INDEX j41d4be110abafd3ae3a96e3a8f6211207c9ad34052d245fb3f71858e_i2 ON pgboss.j41d4be110abafd3ae3a96e3a8f6211207c9ad34052d245fb3f71858e USING btree (name, COALESCE(singleton_key, ''::text)) WHERE ((state = 'active'::pgboss.job_state) AND (policy = 'singleton'::text));
CREATE UNIQUE INDEX j41d4be110abafd3ae3a96e3a8f6211207c9ad34052d245fb3f71858e_i3 ON pgboss.j41d4be110abafd3ae3a96e3a8f6211207c9ad34052d245fb3f71858e USING btree (name, state, COALESCE(singleton_key, ''::text)) WHERE ((state <= 'active'::pgboss.job_state) AND (policy = 'stately'::text));
CREATE UNIQUE INDEX j41d4be110abafd3ae3a96e3a8f6211207c9ad34052d245fb3f71858e_i4 ON pgboss.j41d4be110abafd3ae3a96e3a8f6211207c9ad34052d245fb3f71858e USING btree (name, singleton_on, COALESCE(singleton_key, ''::text)) WHERE ((state <> 'cancelled'::pgboss.job_state) AND (singleton_on IS NOT NULL));
CREATE INDEX j41d4be110abafd3ae3a96e3a8f6211207c9ad34052d245fb3f71858e_i5 ON pgboss.j41d4be110abafd3ae3a96e3a8f6211207c9ad34052d245fb3f71858e USING btree (name, start_after) INCLUDE (priority, created_on, id) WHERE (state < 'active'::pgboss.job_state);
CREATE UNIQUE INDEX j6405009f7c46bde42cb726528becd0cc6a8591ec8507653bd3b1b1e9_i1 ON pgboss.j6405009f7c46bde42cb726528becd0cc6a8591ec8507653bd3b1b1e9 USING btree (name, COALESCE(singleton_key, ''::text)) WHERE ((state = 'created'::pgboss.job_state) AND (policy = 'short'::text));
CREATE UNIQUE INDEX j6405009f7c46bde42cb726528becd0cc6a8591ec8507653bd3b1b1e9_i2 ON pgboss.j6405009f7c46bde42cb726528becd0cc6a8591ec8507653bd3b1b1e9 USING btree (name, COALESCE(singleton_key, ''::text)) WHERE ((state = 'active'::pgboss.job_state) AND (policy = 'singleton'::text));
CREATE UNIQUE INDEX j6405009f7c46bde42cb726528becd0cc6a8591ec8507653bd3b1b1e9_i3 ON pgboss.j6405009f7c46bde42cb726528becd0cc6a8591ec8507653bd3b1b1e9 USING btree (name, state, COALESCE(singleton_key, ''::text)) WHERE ((state <= 'active'::pgboss.job_state) AND (policy = 'stately'::text));
CREATE UNIQUE INDEX j6405009f7c46bde42cb726528becd0cc6a8591ec8507653bd3b1b1e9_i4 ON pgboss.j6405009f7c46bde42cb726528becd0cc6a8591ec8507653bd3b1b1e9 USING btree (name, singleton_on, COALESCE(singleton_key, ''::text)) WHERE ((state <> 'cancelled'::pgboss.job_state) AND (singleton_on IS NOT NULL));
CREATE INDEX j6405009f7c46bde42cb726528becd0cc6a8591ec8507653bd3b1b1e9_i5 ON pgboss.j6405009f7c46bde42cb726528becd0cc6a8591ec8507653bd3b1b1e9 USING btree (name, start_after) INCLUDE (priority, created_on, id) WHERE (state < 'active'::pgboss.job_state);
CREATE UNIQUE INDEX j9d325a517e583fa73d6239797f0e1366e0eb6de632d3987be5007942_i1 ON pgboss.j9d325a517e583fa73d6239797f0e1366e0eb6de632d3987be5007942 USING btree (name, COALESCE(singleton_key, ''::text)) WHERE ((state = 'created'::pgboss.job_state) AND (policy = 'short'::text));
CREATE UNIQUE INDEX j9d325a517e583fa73d6239797f0e1366e0eb6de632d3987be5007942_i2 ON pgboss.j9d325a517e583fa73d6239797f0e1366e0eb6de632d3987be5007942 USING btree (name, COALESCE(singleton_key, ''::text)) WHERE ((state = 'active'::pgboss.job_state) AND (policy = 'singleton'::text));
CREATE UNIQUE INDEX j9d325a517e583fa73d6239797f0e1366e0eb6de632d3987be5007942_i3 ON pgboss.j9d325a517e583fa73d6239797f0e1366e0eb6de632d3987be5007942 USING btree (name, state, COALESCE(singleton_key, ''::text)) WHERE ((state <= 'active'::pgboss.job_state) AND (policy = 'stately'::text));
CREATE UNIQUE INDEX j9d325a517e583fa73d6239797f0e1366e0eb6de632d3987be5007942_i4 ON pgboss.j9d325a517e583fa73d6239797f0e1366e0eb6de632d3987be5007942 USING btree (name, singleton_on, COALESCE(singleton_key, ''::text)) WHERE ((state <> 'cancelled'::pgboss.job_state) AND (singleton_on IS NOT NULL));
CREATE INDEX j9d325a517e583fa73d6239797f0e1366e0eb6de632d3987be5007942_i5 ON pgboss.j9d325a517e583fa73d6239797f0e1366e0eb6de632d3987be5007942 USING btree (name, start_after) INCLUDE (priority, created_on, id) WHERE (state < 'active'::pgboss.job_state);
CREATE UNIQUE INDEX jd96e6d5712896fb82218e0e85e7311302969a096f38ee2ce33d48e9e_i1 ON pgboss.jd96e6d5712896fb82218e0e85e7311302969a096f38ee2ce33d48e9e USING btree (name, COALESCE(singleton_key, ''::text)) WHERE ((state = 'created'::pgboss.job_state) AND (policy = 'short'::text));
CREATE UNIQUE INDEX jd96e6d5712896fb82218e0e85e7311302969a096f38ee2ce33d48e9e_i2 ON pgboss.jd96e6d5712896fb82218e0e85e7311302969a096f38ee2ce33d48e9e USING btree (name, COALESCE(singleton_key, ''::text)) WHERE ((state = 'active'::pgboss.job_state) AND (policy = 'singleton'::text));
CREATE UNIQUE INDEX jd96e6d5712896fb82218e0e85e7311302969a096f38ee2ce33d48e9e_i3 ON pgboss.jd96e6d5712896fb82218e0e85e7311302969a096f38ee2ce33d48e9e USING btree (name, state, COALESCE(singleton_key, ''::text)) WHERE ((state <= 'active'::pgboss.job_state) AND (policy = 'stately'::text));
CREATE UNIQUE INDEX jd96e6d5712896fb82218e0e85e7311302969a096f38ee2ce33d48e9e_i4 ON pgboss.jd96e6d5712896fb82218e0e85e7311302969a096f38ee2ce33d48e9e USING btree (name, singleton_on, COALESCE(singleton_key, ''::text)) WHERE ((state <> 'cancelled'::pgboss.job_state) AND (singleton_on IS NOT NULL));
CREATE INDEX jd96e6d5712896fb82218e0e85e7311302969a096f38ee2ce33d48e9e_i5 ON pgboss.jd96e6d5712896fb82218e0e85e7311302969a096f38ee2ce33d48e9e USING btree (name, start_after) INCLUDE (priority, created_on, id) WHERE (state < 'active'::pgboss.job_state);
CREATE INDEX company_leads_user_id_idx ON public.company_leads USING btree (user_id);
CREATE INDEX corners_spot_idx ON public.corners USING gist (spot) WHERE signposted;
CREATE INDEX corners_street_id_idx ON public.corners USING btree (street_id);
CREATE INDEX deposits_status_idx ON public.deposits USING btree (status);
CREATE INDEX deposits_trip_id_idx ON public.deposits USING btree (trip_id);
CREATE INDEX driver_positions_lat_cell_lng_cell_idx ON public.driver_positions USING btree (lat_cell, lng_cell);
CREATE INDEX drivers_phone_idx ON public.drivers USING btree (phone);
CREATE INDEX dues_created_at_trip_id_idx ON public.dues USING btree (created_at, trip_id) WHERE (state <> 'settled'::text);
CREATE INDEX dues_late_on_idx ON public.dues USING btree (late_on) WHERE (state = 'expected'::text);
CREATE INDEX dues_phone_hash_idx ON public.dues USING btree (phone_hash) WHERE (phone_hash IS NOT NULL);
CREATE INDEX dues_reference_idx ON public.dues USING btree (reference);
CREATE INDEX dues_user_id_idx ON public.dues USING btree (user_id) WHERE (state <> 'settled'::text);
CREATE INDEX holds_pays_for_idx ON public.holds USING btree (pays_for);
CREATE INDEX holds_review_at_idx ON public.holds USING btree (review_at) WHERE (review_at IS NOT NULL);
CREATE INDEX holds_trip_id_idx ON public.holds USING btree (trip_id);
CREATE INDEX houses_spot_idx ON public.houses USING gist (spot);
CREATE INDEX houses_street_id_idx ON public.houses USING btree (street_id);
CREATE INDEX ledger_entries_trip_id_idx ON public.ledger_entries USING btree (trip_id);
CREATE INDEX offers_trip_id_idx ON public.offers USING btree (trip_id);
CREATE UNIQUE INDEX once_per_hold ON public.ledger_entries USING btree (hold_id, kind) WHERE (kind = ANY (ARRAY['held'::text, 'renewed'::text, 'charged'::text, 'released'::text]));
CREATE UNIQUE INDEX one_live_trip_per_driver ON public.trips USING btree (driver_id) WHERE (ended_at IS NULL);
CREATE UNIQUE INDEX one_open_alert_of_a_kind ON public.safety_alerts USING btree (trip_id, kind) WHERE (resolved_at IS NULL);
CREATE UNIQUE INDEX one_open_due_per_reference ON public.dues USING btree (reference) WHERE (state <> 'settled'::text);
CREATE UNIQUE INDEX one_open_offer_per_driver ON public.offers USING btree (driver_id) WHERE (status = 'open'::text);
CREATE UNIQUE INDEX one_open_offer_per_trip ON public.offers USING btree (trip_id) WHERE (status = 'open'::text);
CREATE INDEX payment_methods_company_account_id_idx ON public.payment_methods USING btree (company_account_id) WHERE (company_account_id IS NOT NULL);
CREATE INDEX payment_methods_user_id_idx ON public.payment_methods USING btree (user_id);
CREATE INDEX places_spot_idx ON public.places USING gist (spot) WHERE (kind = ANY (ARRAY['landmark'::text, 'station'::text]));
CREATE INDEX quotes_expires_at_idx ON public.quotes USING btree (expires_at);
CREATE INDEX quotes_user_id_idx ON public.quotes USING btree (user_id);
CREATE INDEX safety_alerts_trip_id_idx ON public.safety_alerts USING btree (trip_id);
CREATE INDEX share_links_contact_id_idx ON public.share_links USING btree (contact_id) WHERE (contact_id IS NOT NULL);
CREATE INDEX share_links_expires_at_idx ON public.share_links USING btree (expires_at) WHERE (NOT closed);
CREATE INDEX share_links_trip_id_idx ON public.share_links USING btree (trip_id);
CREATE INDEX street_spots_spot_idx ON public.street_spots USING gist (spot);
CREATE INDEX support_tickets_number_idx ON public.support_tickets USING btree (number) WHERE unmailed;
CREATE INDEX support_tickets_number_idx1 ON public.support_tickets USING btree (number);
CREATE INDEX support_tickets_status_number_idx ON public.support_tickets USING btree (status, number);
CREATE INDEX support_tickets_user_id_number_idx ON public.support_tickets USING btree (user_id, number);
CREATE INDEX ticket_replies_ticket_id_serial_idx ON public.ticket_replies USING btree (ticket_id, serial);
CREATE INDEX trip_followers_trip_id_idx ON public.trip_followers USING btree (trip_id);
CREATE INDEX trips_arrival_due_at_idx ON public.trips USING btree (arrival_due_at) WHERE (arrival_due_at IS NOT NULL);
CREATE INDEX trips_check_in_due_at_idx ON public.trips USING btree (check_in_due_at) WHERE (check_in_due_at IS NOT NULL);
CREATE INDEX trips_city_id_ended_at_idx ON public.trips USING btree (city_id, ended_at) WHERE (ended_at IS NOT NULL);
CREATE INDEX trips_deadline_at_idx ON public.trips USING btree (deadline_at) WHERE (deadline_at IS NOT NULL);
CREATE INDEX trips_dispatch_at_idx ON public.trips USING btree (dispatch_at) WHERE (dispatch_at IS NOT NULL);
CREATE INDEX trips_driver_id_serial_idx ON public.trips USING btree (driver_id, serial) WHERE (driver_id IS NOT NULL);
CREATE INDEX trips_driver_id_serial_rating_idx ON public.trips USING btree (driver_id, serial) INCLUDE (rating) WHERE (rating IS NOT NULL);
CREATE INDEX trips_search_key_serial_idx ON public.trips USING btree (public.search_key((driver ->> 'plate'::text)), serial);
CREATE INDEX trips_serial_idx ON public.trips USING btree (serial);
CREATE INDEX trips_status_serial_idx ON public.trips USING btree (status, serial) WHERE (status <> 'completed'::text);
CREATE INDEX trips_user_id_ended_at_idx ON public.trips USING btree (user_id, ended_at);
CREATE INDEX trips_user_id_idx ON public.trips USING btree (user_id) WHERE (emergency_at IS NOT NULL);
CREATE INDEX trips_user_id_serial_idx ON public.trips USING btree (user_id, serial DESC);
CREATE INDEX users_company_account_id_idx ON public.users USING btree (company_account_id) WHERE (company_account_id IS NOT NULL);
CREATE INDEX users_deleted_at_idx ON public.users USING btree (deleted_at) WHERE (deleted_at IS NOT NULL);
ALTER INDEX pgboss.job_pkey ATTACH PARTITION pgboss.j41d4be110abafd3ae3a96e3a8f6211207c9ad34052d245fb3f71858e_pkey;
ALTER INDEX pgboss.job_pkey ATTACH PARTITION pgboss.j6405009f7c46bde42cb726528becd0cc6a8591ec8507653bd3b1b1e9_pkey;
ALTER INDEX pgboss.job_pkey ATTACH PARTITION pgboss.j9d325a517e583fa73d6239797f0e1366e0eb6de632d3987be5007942_pkey;
ALTER INDEX pgboss.job_pkey ATTACH PARTITION pgboss.jd96e6d5712896fb82218e0e85e7311302969a096f38ee2ce33d48e9e_pkey;
CREATE TRIGGER append_only BEFORE DELETE OR UPDATE OR TRUNCATE ON public.ledger_entries FOR EACH STATEMENT EXECUTE FUNCTION public.refuse_ledger_change();
ALTER TABLE ONLY pgboss.j41d4be110abafd3ae3a96e3a8f6211207c9ad34052d245fb3f71858e
    ADD CONSTRAINT dlq_fkey FOREIGN KEY (dead_letter) REFERENCES pgboss.queue(name) ON DELETE RESTRICT DEFERRABLE INITIALLY DEFERRED;
ALTER TABLE ONLY pgboss.j6405009f7c46bde42cb726528becd0cc6a8591ec8507653bd3b1b1e9
    ADD CONSTRAINT dlq_fkey FOREIGN KEY (dead_letter) REFERENCES pgboss.queue(name) ON DELETE RESTRICT DEFERRABLE INITIALLY DEFERRED;
ALTER TABLE ONLY pgboss.j9d325a517e583fa73d6239797f0e1366e0eb6de632d3987be5007942
    ADD CONSTRAINT dlq_fkey FOREIGN KEY (dead_letter) REFERENCES pgboss.queue(name) ON DELETE RESTRICT DEFERRABLE INITIALLY DEFERRED;
ALTER TABLE ONLY pgboss.jd96e6d5712896fb82218e0e85e7311302969a096f38ee2ce33d48e9e
    ADD CONSTRAINT dlq_fkey FOREIGN KEY (dead_letter) REFERENCES pgboss.queue(name) ON DELETE RESTRICT DEFERRABLE INITIALLY DEFERRED;
ALTER TABLE ONLY pgboss.j41d4be110abafd3ae3a96e3a8f6211207c9ad34052d245fb3f71858e
    ADD CONSTRAINT q_fkey FOREIGN KEY (name) REFERENCES pgboss.queue(name) ON DELETE RESTRICT DEFERRABLE INITIALLY DEFERRED;
ALTER TABLE ONLY pgboss.j6405009f7c46bde42cb726528becd0cc6a8591ec8507653bd3b1b1e9
    ADD CONSTRAINT q_fkey FOREIGN KEY (name) REFERENCES pgboss.queue(name) ON DELETE RESTRICT DEFERRABLE INITIALLY DEFERRED;
ALTER TABLE ONLY pgboss.j9d325a517e583fa73d6239797f0e1366e0eb6de632d3987be5007942
    ADD CONSTRAINT q_fkey FOREIGN KEY (name) REFERENCES pgboss.queue(name) ON DELETE RESTRICT DEFERRABLE INITIALLY DEFERRED;
ALTER TABLE ONLY pgboss.jd96e6d5712896fb82218e0e85e7311302969a096f38ee2ce33d48e9e
    ADD CONSTRAINT q_fkey FOREIGN KEY (name) REFERENCES pgboss.queue(name) ON DELETE RESTRICT DEFERRABLE INITIALLY DEFERRED;
ALTER TABLE ONLY pgboss.queue
    ADD CONSTRAINT queue_dead_letter_fkey FOREIGN KEY (dead_letter) REFERENCES pgboss.queue(name);
ALTER TABLE ONLY pgboss.schedule
    ADD CONSTRAINT schedule_name_fkey FOREIGN KEY (name) REFERENCES pgboss.queue(name) ON DELETE CASCADE;
ALTER TABLE ONLY pgboss.subscription
    ADD CONSTRAINT subscription_name_fkey FOREIGN KEY (name) REFERENCES pgboss.queue(name) ON DELETE CASCADE;
ALTER TABLE ONLY public.audit_entries
    ADD CONSTRAINT audit_entries_operator_id_fkey FOREIGN KEY (operator_id) REFERENCES public.operators(id);
ALTER TABLE ONLY public.company_leads
    ADD CONSTRAINT company_leads_user_id_fkey FOREIGN KEY (user_id) REFERENCES public.users(id);
ALTER TABLE ONLY public.deposits
    ADD CONSTRAINT deposits_trip_id_fkey FOREIGN KEY (trip_id) REFERENCES public.trips(id);
ALTER TABLE ONLY public.driver_positions
    ADD CONSTRAINT driver_positions_driver_id_fkey FOREIGN KEY (driver_id) REFERENCES public.drivers(id);
ALTER TABLE ONLY public.drivers
    ADD CONSTRAINT drivers_vehicle_type_id_fkey FOREIGN KEY (vehicle_type_id) REFERENCES public.vehicle_types(id);
ALTER TABLE ONLY public.dues
    ADD CONSTRAINT dues_trip_id_fkey FOREIGN KEY (trip_id) REFERENCES public.trips(id);
ALTER TABLE ONLY public.dues
    ADD CONSTRAINT dues_user_id_fkey FOREIGN KEY (user_id) REFERENCES public.users(id);
ALTER TABLE ONLY public.emergency_contacts
    ADD CONSTRAINT emergency_contacts_user_id_fkey FOREIGN KEY (user_id) REFERENCES public.users(id);
ALTER TABLE ONLY public.holds
    ADD CONSTRAINT holds_method_id_fkey FOREIGN KEY (method_id) REFERENCES public.payment_methods(id);
ALTER TABLE ONLY public.holds
    ADD CONSTRAINT holds_trip_id_fkey FOREIGN KEY (trip_id) REFERENCES public.trips(id);
ALTER TABLE ONLY public.ledger_entries
    ADD CONSTRAINT ledger_entries_hold_id_fkey FOREIGN KEY (hold_id) REFERENCES public.holds(id);
ALTER TABLE ONLY public.ledger_entries
    ADD CONSTRAINT ledger_entries_method_id_fkey FOREIGN KEY (method_id) REFERENCES public.payment_methods(id);
ALTER TABLE ONLY public.ledger_entries
    ADD CONSTRAINT ledger_entries_trip_id_fkey FOREIGN KEY (trip_id) REFERENCES public.trips(id);
ALTER TABLE ONLY public.offers
    ADD CONSTRAINT offers_driver_id_fkey FOREIGN KEY (driver_id) REFERENCES public.drivers(id);
ALTER TABLE ONLY public.offers
    ADD CONSTRAINT offers_trip_id_fkey FOREIGN KEY (trip_id) REFERENCES public.trips(id);
ALTER TABLE ONLY public.operator_sessions
    ADD CONSTRAINT operator_sessions_operator_id_fkey FOREIGN KEY (operator_id) REFERENCES public.operators(id);
ALTER TABLE ONLY public.payment_methods
    ADD CONSTRAINT payment_methods_company_account_id_fkey FOREIGN KEY (company_account_id) REFERENCES public.company_accounts(id);
ALTER TABLE ONLY public.payment_methods
    ADD CONSTRAINT payment_methods_user_id_fkey FOREIGN KEY (user_id) REFERENCES public.users(id);
ALTER TABLE ONLY public.payment_setups
    ADD CONSTRAINT payment_setups_user_id_fkey FOREIGN KEY (user_id) REFERENCES public.users(id);
ALTER TABLE ONLY public.quotes
    ADD CONSTRAINT quotes_user_id_fkey FOREIGN KEY (user_id) REFERENCES public.users(id);
ALTER TABLE ONLY public.safety_alerts
    ADD CONSTRAINT safety_alerts_trip_id_fkey FOREIGN KEY (trip_id) REFERENCES public.trips(id);
ALTER TABLE ONLY public.safety_choices
    ADD CONSTRAINT safety_choices_user_id_fkey FOREIGN KEY (user_id) REFERENCES public.users(id);
ALTER TABLE ONLY public.saved_places
    ADD CONSTRAINT saved_places_user_id_fkey FOREIGN KEY (user_id) REFERENCES public.users(id);
ALTER TABLE ONLY public.share_links
    ADD CONSTRAINT share_links_contact_id_fkey FOREIGN KEY (contact_id) REFERENCES public.emergency_contacts(id) ON DELETE SET NULL;
ALTER TABLE ONLY public.share_links
    ADD CONSTRAINT share_links_trip_id_fkey FOREIGN KEY (trip_id) REFERENCES public.trips(id);
ALTER TABLE ONLY public.support_tickets
    ADD CONSTRAINT support_tickets_trip_id_fkey FOREIGN KEY (trip_id) REFERENCES public.trips(id);
ALTER TABLE ONLY public.support_tickets
    ADD CONSTRAINT support_tickets_user_id_fkey FOREIGN KEY (user_id) REFERENCES public.users(id);
ALTER TABLE ONLY public.ticket_replies
    ADD CONSTRAINT ticket_replies_ticket_id_fkey FOREIGN KEY (ticket_id) REFERENCES public.support_tickets(id) ON DELETE CASCADE;
ALTER TABLE ONLY public.trip_events
    ADD CONSTRAINT trip_events_driver_id_fkey FOREIGN KEY (driver_id) REFERENCES public.drivers(id);
ALTER TABLE ONLY public.trip_events
    ADD CONSTRAINT trip_events_trip_id_fkey FOREIGN KEY (trip_id) REFERENCES public.trips(id);
ALTER TABLE ONLY public.trip_totals
    ADD CONSTRAINT trip_totals_user_id_fkey FOREIGN KEY (user_id) REFERENCES public.users(id);
ALTER TABLE ONLY public.trips
    ADD CONSTRAINT trips_city_id_fkey FOREIGN KEY (city_id) REFERENCES public.cities(id);
ALTER TABLE ONLY public.trips
    ADD CONSTRAINT trips_driver_id_fkey FOREIGN KEY (driver_id) REFERENCES public.drivers(id);
ALTER TABLE ONLY public.trips
    ADD CONSTRAINT trips_payment_method_id_fkey FOREIGN KEY (payment_method_id) REFERENCES public.payment_methods(id);
ALTER TABLE ONLY public.trips
    ADD CONSTRAINT trips_user_id_fkey FOREIGN KEY (user_id) REFERENCES public.users(id);
ALTER TABLE ONLY public.trips
    ADD CONSTRAINT trips_vehicle_type_id_fkey FOREIGN KEY (vehicle_type_id) REFERENCES public.vehicle_types(id);
ALTER TABLE ONLY public.users
    ADD CONSTRAINT users_company_account_id_fkey FOREIGN KEY (company_account_id) REFERENCES public.company_accounts(id);
ALTER TABLE ONLY public.users
    ADD CONSTRAINT users_default_payment_method_id_fkey FOREIGN KEY (default_payment_method_id) REFERENCES public.payment_methods(id);
ALTER TABLE ONLY public.vehicle_types
    ADD CONSTRAINT vehicle_types_city_id_fkey FOREIGN KEY (city_id) REFERENCES public.cities(id);
