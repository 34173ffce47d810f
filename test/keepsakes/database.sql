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
INSERT INTO pgboss.j9d325a517e583fa73d6239797f0e1366e0eb6de632d3987be5007942 VALUES ('ef08c024-a624-4a19-a877-28d5842ff3d2', 'mail', 0, '{"args": {"replyId": "d57eff66-4eb7-4576-8afa-2cafda8ad4f0"}, "name": "ticket-reply-mail"}', 'retry', 17, 0, 1, true, '2027-01-07 23:41:46.902421+00', '2027-01-07 23:41:45.235688+00', NULL, NULL, '00:01:00', '2027-01-07 23:41:45.230322+00', NULL, '2027-01-21 23:41:45.230322+00', NULL, NULL, 'standard');
INSERT INTO pgboss.queue VALUES ('urgent', 'standard', NULL, NULL, NULL, NULL, NULL, NULL, 'j41d4be110abafd3ae3a96e3a8f6211207c9ad34052d245fb3f71858e', '2027-01-07 23:41:42.348355+00', '2027-01-07 23:41:42.348355+00');
INSERT INTO pgboss.queue VALUES ('texts', 'standard', NULL, NULL, NULL, NULL, NULL, NULL, 'jd96e6d5712896fb82218e0e85e7311302969a096f38ee2ce33d48e9e', '2027-01-07 23:41:42.35901+00', '2027-01-07 23:41:42.35901+00');
INSERT INTO pgboss.queue VALUES ('mail', 'standard', NULL, NULL, NULL, NULL, NULL, NULL, 'j9d325a517e583fa73d6239797f0e1366e0eb6de632d3987be5007942', '2027-01-07 23:41:42.365333+00', '2027-01-07 23:41:42.365333+00');
INSERT INTO pgboss.queue VALUES ('payments', 'standard', NULL, NULL, NULL, NULL, NULL, NULL, 'j6405009f7c46bde42cb726528becd0cc6a8591ec8507653bd3b1b1e9', '2027-01-07 23:41:42.371508+00', '2027-01-07 23:41:42.371508+00');
INSERT INTO pgboss.version VALUES (24, NULL, NULL, NULL);
INSERT INTO public.audit_entries OVERRIDING SYSTEM VALUE VALUES ('92341abc-1c08-4f84-acda-5aa4554e2b3f', 1, '01867f8c-5f39-4166-aac1-bd23fa48e6dc', 'addCompany', '452d1dfc-a57e-485a-9e06-5d844dd5ccd5', '{"name":"Textiles Maguey"}', true, '2027-01-07 23:41:42.637+00');
INSERT INTO public.audit_entries OVERRIDING SYSTEM VALUE VALUES ('87555add-2858-4a64-8af7-45948e9c9516', 2, '01867f8c-5f39-4166-aac1-bd23fa48e6dc', 'linkEmployee', '452d1dfc-a57e-485a-9e06-5d844dd5ccd5', '{"userId":"c3a8fd42-efbf-4728-8809-bda53537f337"}', true, '2027-01-07 23:41:42.647+00');
INSERT INTO public.audit_entries OVERRIDING SYSTEM VALUE VALUES ('eccd9301-ea7e-4f29-988c-3c64b841479d', 3, '01867f8c-5f39-4166-aac1-bd23fa48e6dc', 'applyStatement', NULL, '{"matched":0,"amount":0,"reaches":"2027-01-07"}', true, '2027-01-07 23:41:44.766+00');
INSERT INTO public.audit_entries OVERRIDING SYSTEM VALUE VALUES ('31fbdc6f-34e4-49dd-8c56-cc141be0cb97', 4, '01867f8c-5f39-4166-aac1-bd23fa48e6dc', 'addOperator', '403e8133-72e2-4773-a8c5-75a50e1b6b2d', '{"name":"Iván Ruiz","email":"ivan@ohtli.example"}', true, '2027-01-07 23:41:44.816+00');
INSERT INTO public.boundary_uploads VALUES ('b4375336-bb88-4752-ab5d-7575030fdbae', '{"type": "MultiPolygon", "coordinates": [[[[-99.2601, 19.318399999999997], [-99.0601, 19.318399999999997], [-99.0601, 19.5184], [-99.2601, 19.5184], [-99.2601, 19.318399999999997]]]]}', '2027-01-07 23:41:44.809+00');
INSERT INTO public.cities VALUES ('c47a6ab7-6e7a-4146-be3e-5d4198fef561', 'Ciudad de México', '{"type": "Polygon", "coordinates": [[[-99.3, 19.25], [-99, 19.25], [-99, 19.55], [-99.3, 19.55], [-99.3, 19.25]]]}', 'America/Mexico_City', true, '{card,cash,paypal,transfer,corporate}', NULL, '{2.5,2.5,2.5,2.5,2.5,2.5,2.5,2.5,2.5,2.5,2.5,2.5,2.5,2.5,2.5,2.5,2.5,2.5,2.5,2.5,2.5,2.5,2.5,2.5}');
INSERT INTO public.cities VALUES ('0de4f791-534b-489b-aabd-0b396f0f10bf', 'Guadalajara', '{"type": "Polygon", "coordinates": [[[-103.55, 20.58], [-103.25, 20.58], [-103.25, 20.85], [-103.55, 20.85], [-103.55, 20.58]]]}', 'America/Mexico_City', true, '{card,cash,paypal,transfer,corporate}', NULL, '{2.5,2.5,2.5,2.5,2.5,2.5,2.5,2.5,2.5,2.5,2.5,2.5,2.5,2.5,2.5,2.5,2.5,2.5,2.5,2.5,2.5,2.5,2.5,2.5}');
INSERT INTO public.company_accounts VALUES ('abcb98a5-6ea3-4c92-bb24-defd03f6bd05', 'Grupo Nopal', '2027-01-07 23:41:42.434+00');
INSERT INTO public.company_accounts VALUES ('452d1dfc-a57e-485a-9e06-5d844dd5ccd5', 'Textiles Maguey', '2027-01-07 23:41:42.64+00');
INSERT INTO public.company_leads OVERRIDING SYSTEM VALUE VALUES ('6ebca81d-183a-4d55-a635-b9662eaf9b34', 1, 'c3a8fd42-efbf-4728-8809-bda53537f337', 'Panadería Sol', 'Luz Ibarra', 'luz@ohtli.example', 12, '2027-01-07 23:41:44.748+00');
INSERT INTO public.corners VALUES ('b58c2815c3564901', 0, 53, '(-99.103,19.37)', NULL, true);
INSERT INTO public.deposits VALUES ('1076ff8c-c62d-4fbe-bc5a-3c9d406b2bf6', '2027-01-07 9999999 5000 1', '2027-01-07', '9999999', 5000, 'SPEI RECIBIDO', 'unknown_reference', NULL, '2027-01-07 23:41:44.787+00');
INSERT INTO public.driver_positions VALUES ('130e8e0b-f713-441a-8f6c-7b24937f09c8', 19.4184, -99.1601, 0, '2027-01-07 23:41:44.61+00', '2027-01-07 23:41:44.61+00', DEFAULT, DEFAULT);
INSERT INTO public.driver_positions VALUES ('4b85d9e3-fc15-47f2-9fd5-e60f5cae012a', 19.4184, -99.1601, 0, '2027-01-07 23:41:45.182+00', '2027-01-07 23:41:45.182+00', DEFAULT, DEFAULT);
INSERT INTO public.drivers VALUES ('130e8e0b-f713-441a-8f6c-7b24937f09c8', 'Rocío Hernández', '+525529620511', 'http://localhost:39683/dev/portraits/00000000-0000-4000-8000-000000000000.svg', 4.9, 'Nissan Versa', 'gris', 'A12-BCD', '274c4c22-f36b-4b2f-ab2d-4f8cf0138d37', 'yQvFWcZ4Gnp8KfFdhIZmTY3H_dGWlaTWiKfrv33r74s', true, false);
INSERT INTO public.drivers VALUES ('4b85d9e3-fc15-47f2-9fd5-e60f5cae012a', 'Rocío Hernández', '+525546439775', 'http://localhost:39683/dev/portraits/00000000-0000-4000-8000-000000000000.svg', 4.9, 'Nissan Versa', 'gris', 'A12-BCD', '08689d0e-a034-4585-bbd4-a13e74d1273a', 'FD76EJtIu28YKYbWk8UGlD-wVzvaDLUuFTrYiunqCac', true, false);
INSERT INTO public.dues VALUES ('37d0d0ee-134e-4997-bf71-24434d93c96c', 'c3a8fd42-efbf-4728-8809-bda53537f337', NULL, 7000, 'expected', '9630372', '2027-01-09', '2027-01-07 23:41:43.825+00');
INSERT INTO public.dues VALUES ('3275d1da-5276-4185-a2f4-b2099b6efad4', 'c3a8fd42-efbf-4728-8809-bda53537f337', NULL, 7000, 'owed', '4169522', '2027-01-09', '2027-01-07 23:41:44.219+00');
INSERT INTO public.emergency_contacts VALUES ('33947bbd-38fd-4ea4-b9fc-f253caae1e7f', 'c3a8fd42-efbf-4728-8809-bda53537f337', 'Tía Chela', '+525544379214', '2027-01-07 23:41:42.571+00');
INSERT INTO public.holds VALUES ('81b911d9-a328-4153-b377-7c74422b861b', '35f00445-57b0-4d58-bf7c-50ebde336312', '7acfe349-9a42-4cef-849d-d7519abfd852', 'c461d9e7-bce4-409a-8420-f185920221af', 7000, 'captured', '1F893BDCF8DBB731E', 'ohtli://payment', NULL, NULL, NULL, 7000, NULL, NULL);
INSERT INTO public.holds VALUES ('d8c58203-e68e-4a70-9e2c-e7b92a757f87', '1dc247fb-cdd3-45c5-9412-e78e2863856b', 'f9df9f39-0807-4e56-aca6-213aaaef618c', '3275d1da-5276-4185-a2f4-b2099b6efad4', 7000, 'released', 'EAB8EA2C93B69759F', 'ohtli://payment', NULL, NULL, NULL, 7000, NULL, NULL);
INSERT INTO public.holds VALUES ('47e2f6e0-2e29-47d1-871e-63928fbe1487', '176dbee9-ca67-4a61-9f85-f5d1044e793a', '7acfe349-9a42-4cef-849d-d7519abfd852', '986d7fc0-eb63-41ba-ab41-dd5e826ae8fc', 7000, 'held', 'F51A0BF5BBF204D9A', 'ohtli://payment', NULL, NULL, NULL, 0, NULL, NULL);
INSERT INTO public.holds VALUES ('c69a0c45-ea1e-4167-b017-5b4d7eb30977', '669eddbb-9a89-476c-a939-66b801fbc3a9', '7acfe349-9a42-4cef-849d-d7519abfd852', '6e9b134b-ea8f-4396-a779-ffc3fd5bd8c5', 7000, 'held', '17A9D0818EF3D7E73', 'ohtli://payment', NULL, NULL, NULL, 0, NULL, NULL);
INSERT INTO public.houses VALUES ('b58c2815c3564901', 0, 12, '(-99.1775,19.4203)', 'Condesa');
INSERT INTO public.ledger_entries OVERRIDING SYSTEM VALUE VALUES ('6ca4bbce-95fe-4074-82b0-82cec85d1986', 1, 'c461d9e7-bce4-409a-8420-f185920221af', '81b911d9-a328-4153-b377-7c74422b861b', '7acfe349-9a42-4cef-849d-d7519abfd852', 'held', 7000, '2027-01-07 23:41:42.856+00');
INSERT INTO public.ledger_entries OVERRIDING SYSTEM VALUE VALUES ('3fd49618-18ad-4bcc-85d0-8430c3a8c023', 2, 'c461d9e7-bce4-409a-8420-f185920221af', '81b911d9-a328-4153-b377-7c74422b861b', '7acfe349-9a42-4cef-849d-d7519abfd852', 'charged', 7000, '2027-01-07 23:41:43.104+00');
INSERT INTO public.ledger_entries OVERRIDING SYSTEM VALUE VALUES ('8b64b267-de66-4f88-b990-9305297daec3', 3, 'c7848bfa-9977-4ac3-a734-40dff22d6df1', NULL, 'b233ed61-07b0-4812-9c64-2acf776aa3eb', 'billed', 7000, '2027-01-07 23:41:43.518+00');
INSERT INTO public.ledger_entries OVERRIDING SYSTEM VALUE VALUES ('0251e72b-6a15-4cf7-87f3-bdfa8da3a32d', 4, '3275d1da-5276-4185-a2f4-b2099b6efad4', 'd8c58203-e68e-4a70-9e2c-e7b92a757f87', 'f9df9f39-0807-4e56-aca6-213aaaef618c', 'held', 7000, '2027-01-07 23:41:44.059+00');
INSERT INTO public.ledger_entries OVERRIDING SYSTEM VALUE VALUES ('2e25296a-4c16-4358-8192-789719619b7c', 5, '3275d1da-5276-4185-a2f4-b2099b6efad4', NULL, NULL, 'owed', 7000, '2027-01-07 23:41:44.222+00');
INSERT INTO public.ledger_entries OVERRIDING SYSTEM VALUE VALUES ('b29a69c4-5064-446b-b10c-ad15400eb959', 7, '3275d1da-5276-4185-a2f4-b2099b6efad4', 'd8c58203-e68e-4a70-9e2c-e7b92a757f87', 'f9df9f39-0807-4e56-aca6-213aaaef618c', 'released', 7000, '2027-01-07 23:41:44.249+00');
INSERT INTO public.ledger_entries OVERRIDING SYSTEM VALUE VALUES ('af825ea3-f326-4643-95d2-1474351a5f7d', 8, '986d7fc0-eb63-41ba-ab41-dd5e826ae8fc', '47e2f6e0-2e29-47d1-871e-63928fbe1487', '7acfe349-9a42-4cef-849d-d7519abfd852', 'held', 7000, '2027-01-07 23:41:44.427+00');
INSERT INTO public.ledger_entries OVERRIDING SYSTEM VALUE VALUES ('b03fd112-5e5f-4b71-846a-46944166416e', 9, '6e9b134b-ea8f-4396-a779-ffc3fd5bd8c5', 'c69a0c45-ea1e-4167-b017-5b4d7eb30977', '7acfe349-9a42-4cef-849d-d7519abfd852', 'held', 7000, '2027-01-07 23:41:44.488+00');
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
INSERT INTO public.offers VALUES ('57bbc1ae-79e1-441d-8778-4a41e0fe160e', 'c461d9e7-bce4-409a-8420-f185920221af', '130e8e0b-f713-441a-8f6c-7b24937f09c8', 'accepted', 0, '2027-01-07 23:41:42.908+00', '2027-01-07 23:41:57.908+00');
INSERT INTO public.offers VALUES ('0cb79e24-bbe8-4590-9752-9ec093a066f9', 'c7848bfa-9977-4ac3-a734-40dff22d6df1', '130e8e0b-f713-441a-8f6c-7b24937f09c8', 'accepted', 0, '2027-01-07 23:41:43.385+00', '2027-01-07 23:41:58.385+00');
INSERT INTO public.offers VALUES ('3b7b90c0-384c-4c0f-bc1d-36ff58ae37ff', '37d0d0ee-134e-4997-bf71-24434d93c96c', '130e8e0b-f713-441a-8f6c-7b24937f09c8', 'accepted', 0, '2027-01-07 23:41:43.718+00', '2027-01-07 23:41:58.718+00');
INSERT INTO public.offers VALUES ('b6a1d686-952c-4241-bed4-a68c2b72be2e', '3275d1da-5276-4185-a2f4-b2099b6efad4', '130e8e0b-f713-441a-8f6c-7b24937f09c8', 'accepted', 0, '2027-01-07 23:41:44.071+00', '2027-01-07 23:41:59.071+00');
INSERT INTO public.offers VALUES ('c5cc7a75-0513-4384-b3fc-164cb71371e6', '6e9b134b-ea8f-4396-a779-ffc3fd5bd8c5', '130e8e0b-f713-441a-8f6c-7b24937f09c8', 'accepted', 0, '2027-01-07 23:41:44.499+00', '2027-01-07 23:41:59.499+00');
INSERT INTO public.offers VALUES ('fb5348b8-d911-4422-975c-1aed321e18ef', '0627adb2-a6da-4338-93fd-21b85864e7e8', '4b85d9e3-fc15-47f2-9fd5-e60f5cae012a', 'open', 0, '2027-01-07 23:41:45.185+00', '2027-01-07 23:42:00.185+00');
INSERT INTO public.operator_sessions VALUES ('bbbUGF7TW6ibc160Mxphj4xtinzNi7nUsVKtnphmpDA', '01867f8c-5f39-4166-aac1-bd23fa48e6dc', '2027-01-08 11:41:42.513+00');
INSERT INTO public.operators VALUES ('01867f8c-5f39-4166-aac1-bd23fa48e6dc', 'Marta Solís', 'operador@ohtli.example', '$2b$04$8B3AG/yWkG2qGs5KoBofxO3sIteRr.8eE70eojR67ddZhrSsNlWYO');
INSERT INTO public.operators VALUES ('403e8133-72e2-4773-a8c5-75a50e1b6b2d', 'Iván Ruiz', 'ivan@ohtli.example', '$2b$12$yvuqZttCYQASx8bxJJgAK.b.m9cnlw1dtlxQIokUFloVs3BC81ZI.');
INSERT INTO public.payment_methods VALUES ('ae223a8d-0f30-4224-a327-7d8c91211209', '3bacd7e4-f2b4-4c5d-9968-d518a854cd49', 'cash', NULL, 'Efectivo', NULL, '2027-01-07 23:41:42.42+00', NULL, NULL);
INSERT INTO public.payment_methods VALUES ('a4f755a9-5011-49a9-bc08-84a76a9892a9', '3bacd7e4-f2b4-4c5d-9968-d518a854cd49', 'transfer', NULL, 'Transferencia', NULL, '2027-01-07 23:41:42.42+00', NULL, NULL);
INSERT INTO public.payment_methods VALUES ('f0508633-c762-4ea5-9850-92d0aa95b3df', '8a2c54ac-6b03-43cb-a008-4712f377e499', 'cash', NULL, 'Efectivo', NULL, '2027-01-07 23:41:42.434+00', NULL, NULL);
INSERT INTO public.payment_methods VALUES ('9dcdff46-8c80-4609-80aa-d937de278095', '8a2c54ac-6b03-43cb-a008-4712f377e499', 'transfer', NULL, 'Transferencia', NULL, '2027-01-07 23:41:42.434+00', NULL, NULL);
INSERT INTO public.payment_methods VALUES ('cd019ac4-8455-4c7a-9302-dd2c5d168e18', '8a2c54ac-6b03-43cb-a008-4712f377e499', 'corporate', NULL, 'Grupo Nopal', NULL, '2027-01-07 23:41:42.445+00', NULL, 'abcb98a5-6ea3-4c92-bb24-defd03f6bd05');
INSERT INTO public.payment_methods VALUES ('faac312d-29d5-4787-9b7a-c35880237182', 'c3a8fd42-efbf-4728-8809-bda53537f337', 'cash', NULL, 'Efectivo', NULL, '2027-01-07 23:41:42.545+00', NULL, NULL);
INSERT INTO public.payment_methods VALUES ('276b0167-c547-4703-b897-0dfedb29b0d4', 'c3a8fd42-efbf-4728-8809-bda53537f337', 'transfer', NULL, 'Transferencia', NULL, '2027-01-07 23:41:42.545+00', NULL, NULL);
INSERT INTO public.payment_methods VALUES ('7acfe349-9a42-4cef-849d-d7519abfd852', 'c3a8fd42-efbf-4728-8809-bda53537f337', 'card', '86dc53a9-9966-44fa-bbe4-d0b23f15f200', 'Visa', '4242', '2027-01-07 23:41:42.623+00', NULL, NULL);
INSERT INTO public.payment_methods VALUES ('b233ed61-07b0-4812-9c64-2acf776aa3eb', 'c3a8fd42-efbf-4728-8809-bda53537f337', 'corporate', NULL, 'Textiles Maguey', NULL, '2027-01-07 23:41:42.655+00', NULL, '452d1dfc-a57e-485a-9e06-5d844dd5ccd5');
INSERT INTO public.payment_methods VALUES ('f9df9f39-0807-4e56-aca6-213aaaef618c', 'c3a8fd42-efbf-4728-8809-bda53537f337', 'card', '8656ee9f-ec50-460a-9a5a-ff51c7590994', 'Visa', '0341', '2027-01-07 23:41:43.992+00', NULL, NULL);
INSERT INTO public.payment_methods VALUES ('8d7736e5-965f-4560-aa57-18c7f9db5d11', '064aaef0-b5b7-45f5-b022-2ed8e8e634a6', 'cash', NULL, 'Efectivo', NULL, '2027-01-07 23:41:45.13+00', NULL, NULL);
INSERT INTO public.payment_methods VALUES ('76930ff0-a7b7-4c08-afcc-8971a200d92b', '064aaef0-b5b7-45f5-b022-2ed8e8e634a6', 'transfer', NULL, 'Transferencia', NULL, '2027-01-07 23:41:45.13+00', NULL, NULL);
INSERT INTO public.payment_setups VALUES ('c7c1d3e6-6d6a-4886-a17b-7a053c0db816', 'c3a8fd42-efbf-4728-8809-bda53537f337', 'card', 'D38B1CF56D2FC32DB', 'ohtli://payment', '2027-01-08 00:41:45.093+00');
INSERT INTO public.places VALUES ('b58c2815c3564901', 453, 'street', 'Calle 14', '{}', NULL, 0.4882166, '(-99.1210412,19.485776)', 935, NULL, 'Cali', NULL);
INSERT INTO public.quotas VALUES ('FWjA9rEdYxZNNNXrpz2ppqyqBkSVNOcbG6MlEu1O3aE', 0, '2027-01-07 23:56:42.503+00');
INSERT INTO public.quotas VALUES ('ggkqBb4Uova03qG7WDZN7QFWkQH6-PFON-XRjR2PPcY', 0, '2027-01-07 23:56:42.505+00');
INSERT INTO public.quotas VALUES ('QottdAJDVzFis9ajW6PQlKpipQutnKPiPBKED8jbLlo', 0, '2027-01-07 23:56:42.505+00');
INSERT INTO public.quotas VALUES ('DIecVpL68GMOe6a2p1cOaVX_E292g9ksyyxxfKhyMEE', 1, '2027-01-07 23:42:12.527+00');
INSERT INTO public.quotas VALUES ('i7N7oixf4jLb2KF-ac5UXL0g0jKmGSZcgbcf8EU8Kxc', 1, '2027-01-08 00:41:42.527+00');
INSERT INTO public.quotas VALUES ('rp68W3S0Jngnm7OkHb8z2p9jHAghL5U6bqj2WwxAIrM', 1, '2027-01-08 23:41:43.042+00');
INSERT INTO public.quotas VALUES ('yUPVJTdVgcI6du9OtRg5n4yvrsmmT-nX6mH7RjOAx8E', 1, '2027-01-08 23:41:43.493+00');
INSERT INTO public.quotas VALUES ('Jc85ZVpFY8WNOUO30Dfnqo8V3NYgyJTJPy56_eKOdhE', 1, '2027-01-08 23:41:43.803+00');
INSERT INTO public.quotas VALUES ('vwZ2YpHrBSLG3Giacf-uTDdrkTquHgi17Zjxc6yLcbs', 1, '2027-01-08 23:41:44.166+00');
INSERT INTO public.quotas VALUES ('3TvFE_cvMCWiAVjHuOyP18kzAsFY4zt3RnE0UliDh9Q', 11, '2027-01-08 23:41:42.528+00');
INSERT INTO public.quotas VALUES ('bpY-XpfcLAE7GR--nDQBuqB-5AmpZFOJW6utbGyBEx4', 1, '2027-01-08 23:41:44.59+00');
INSERT INTO public.quotas VALUES ('SaN7zLYpRoPQc4NF1bFntwyMwMB869-9aiVfHW3sX14', 1, '2027-01-08 23:41:44.663+00');
INSERT INTO public.quotas VALUES ('YqwsFmkduJsAhk-73ovBNnKZ_sxRI4EzYCC2Vr_qzKU', 1, '2027-01-08 23:41:44.747+00');
INSERT INTO public.quotas VALUES ('JGU5zWFaQ3yiNAlhzsVnNzI0ZtHCstJ5ixr1svHy7ds', 1, '2027-01-07 23:42:15.079+00');
INSERT INTO public.quotas VALUES ('h5S1_a8KvfzV_EmKZk1xM2pNrWJVtwEgAIe_iP6Wrds', 1, '2027-01-08 00:41:45.08+00');
INSERT INTO public.quotas VALUES ('V65Nr4UXn7UGVPsfQiQuDy_QWUwSqtCfVydR9iDVLOU', 1, '2027-01-08 23:41:45.081+00');
INSERT INTO public.quotas VALUES ('EGINv7Bpoc1w8l0b2vOUWTElvVK-1Fb6sn5l5WP3vDU', 1, '2027-01-08 00:41:45.088+00');
INSERT INTO public.quotas VALUES ('S0crAg8JM1NwLAW7Wdl0CnlOG8i1rEzFux54WrntFdk', 1, '2027-01-07 23:42:15.118+00');
INSERT INTO public.quotas VALUES ('v747rvfgvlbWEZJQoayrFSKajL1D-7kRVgGG6ypu4nY', 1, '2027-01-08 00:41:45.119+00');
INSERT INTO public.quotas VALUES ('c9ulDQv6IWMZH4UTYBWt_SHVsXaon9GUgm3dZ7xLRRg', 1, '2027-01-08 23:41:45.119+00');
INSERT INTO public.quotes VALUES ('35f00445-57b0-4d58-bf7c-50ebde336312', 'c3a8fd42-efbf-4728-8809-bda53537f337', 'c47a6ab7-6e7a-4146-be3e-5d4198fef561', '274c4c22-f36b-4b2f-ab2d-4f8cf0138d37', '{"code": "car", "label": "Auto", "seats": 4}', '{"lat": 19.4184, "lng": -99.1601, "address": "Orizaba y Álvaro Obregón"}', '{"lat": 19.4346, "lng": -99.1413, "address": "Palacio de Bellas Artes"}', NULL, -360, '_qe`d@fagc|D|MvcAzMxcA|MvcA|MvcAox@dM}TjDqf@uHug@}H_WaHa\_J}c@_M_aA}WcL_Dua@cLJWl@sHm@sHeCsGmE}EcGkCaHq@uEb@kALcGjCmE|EaAdCMGqi@gV}SmJo~@wa@gDyAgy@{^o^eP__@oPwx@q^yDeBm~@ua@mSeJeh@oUWs@uXgv@oCuHeTol@mM_^}CuIiEqLiWis@k@}AuGsQjCkAlE{EdCuGXsDR_Cm@sHeCsGsB{ByAaBkBy@wCqAaHq@_Hp@wB~@}Owc@cDcJcLk[gFyNwVkr@y@}BmAkDaV}p@wOgc@_Zoy@xK{mAzNg`BxCw\~IqbAzNi`BxNg`BrEwg@', 4237, 825, 330, '{"perKm": 620, "perMin": 210, "minFare": 4500, "baseFare": 1500}', 7000, 0.763, '2027-01-07 23:46:42.726+00');
INSERT INTO public.quotes VALUES ('635e07d6-73dc-48bc-9faa-ecba1ffd44cf', 'c3a8fd42-efbf-4728-8809-bda53537f337', 'c47a6ab7-6e7a-4146-be3e-5d4198fef561', 'a0749bae-1309-4da8-b0ec-7b5375f98bc3', '{"code": "van", "label": "Van", "seats": 6}', '{"lat": 19.4184, "lng": -99.1601, "address": "Orizaba y Álvaro Obregón"}', '{"lat": 19.4346, "lng": -99.1413, "address": "Palacio de Bellas Artes"}', NULL, -360, '_qe`d@fagc|D|MvcAzMxcA|MvcA|MvcAox@dM}TjDqf@uHug@}H_WaHa\_J}c@_M_aA}WcL_Dua@cLJWl@sHm@sHeCsGmE}EcGkCaHq@uEb@kALcGjCmE|EaAdCMGqi@gV}SmJo~@wa@gDyAgy@{^o^eP__@oPwx@q^yDeBm~@ua@mSeJeh@oUWs@uXgv@oCuHeTol@mM_^}CuIiEqLiWis@k@}AuGsQjCkAlE{EdCuGXsDR_Cm@sHeCsGsB{ByAaBkBy@wCqAaHq@_Hp@wB~@}Owc@cDcJcLk[gFyNwVkr@y@}BmAkDaV}p@wOgc@_Zoy@xK{mAzNg`BxCw\~IqbAzNi`BxNg`BrEwg@', 4237, 825, 330, '{"perKm": 1000, "perMin": 330, "minFare": 7500, "baseFare": 2500}', 11300, 1.059, '2027-01-07 23:46:42.726+00');
INSERT INTO public.quotes VALUES ('81af231b-cb9c-424e-b3df-21f930aab994', 'c3a8fd42-efbf-4728-8809-bda53537f337', 'c47a6ab7-6e7a-4146-be3e-5d4198fef561', '0489914a-2c40-4e00-843f-f1709ef0d89d', '{"code": "foreigner", "label": "Turista", "seats": 4}', '{"lat": 19.4184, "lng": -99.1601, "address": "Orizaba y Álvaro Obregón"}', '{"lat": 19.4346, "lng": -99.1413, "address": "Palacio de Bellas Artes"}', NULL, -360, '_qe`d@fagc|D|MvcAzMxcA|MvcA|MvcAox@dM}TjDqf@uHug@}H_WaHa\_J}c@_M_aA}WcL_Dua@cLJWl@sHm@sHeCsGmE}EcGkCaHq@uEb@kALcGjCmE|EaAdCMGqi@gV}SmJo~@wa@gDyAgy@{^o^eP__@oPwx@q^yDeBm~@ua@mSeJeh@oUWs@uXgv@oCuHeTol@mM_^}CuIiEqLiWis@k@}AuGsQjCkAlE{EdCuGXsDR_Cm@sHeCsGsB{ByAaBkBy@wCqAaHq@_Hp@wB~@}Owc@cDcJcLk[gFyNwVkr@y@}BmAkDaV}p@wOgc@_Zoy@xK{mAzNg`BxCw\~IqbAzNi`BxNg`BrEwg@', 4237, 825, 330, '{"perKm": 850, "perMin": 300, "minFare": 8000, "baseFare": 3000}', 10700, 0.763, '2027-01-07 23:46:42.726+00');
INSERT INTO public.quotes VALUES ('b062c8e1-a872-49b5-8654-68dc1adc52b5', 'c3a8fd42-efbf-4728-8809-bda53537f337', 'c47a6ab7-6e7a-4146-be3e-5d4198fef561', '08689d0e-a034-4585-bbd4-a13e74d1273a', '{"code": "parcel", "label": "Paquetería", "seats": 0}', '{"lat": 19.4184, "lng": -99.1601, "address": "Orizaba y Álvaro Obregón"}', '{"lat": 19.4346, "lng": -99.1413, "address": "Palacio de Bellas Artes"}', NULL, -360, '_qe`d@fagc|D|MvcAzMxcA|MvcA|MvcAox@dM}TjDqf@uHug@}H_WaHa\_J}c@_M_aA}WcL_Dua@cLJWl@sHm@sHeCsGmE}EcGkCaHq@uEb@kALcGjCmE|EaAdCMGqi@gV}SmJo~@wa@gDyAgy@{^o^eP__@oPwx@q^yDeBm~@ua@mSeJeh@oUWs@uXgv@oCuHeTol@mM_^}CuIiEqLiWis@k@}AuGsQjCkAlE{EdCuGXsDR_Cm@sHeCsGsB{ByAaBkBy@wCqAaHq@_Hp@wB~@}Owc@cDcJcLk[gFyNwVkr@y@}BmAkDaV}p@wOgc@_Zoy@xK{mAzNg`BxCw\~IqbAzNi`BxNg`BrEwg@', 4237, 825, 330, '{"perKm": 560, "perMin": 170, "minFare": 4000, "baseFare": 1200}', 5900, 0.763, '2027-01-07 23:46:42.726+00');
INSERT INTO public.quotes VALUES ('011bfa35-bb82-48d5-9cc8-a36ceaca51e8', 'c3a8fd42-efbf-4728-8809-bda53537f337', 'c47a6ab7-6e7a-4146-be3e-5d4198fef561', '274c4c22-f36b-4b2f-ab2d-4f8cf0138d37', '{"code": "car", "label": "Auto", "seats": 4}', '{"lat": 19.4184, "lng": -99.1601, "address": "Orizaba y Álvaro Obregón"}', '{"lat": 19.4346, "lng": -99.1413, "address": "Palacio de Bellas Artes"}', NULL, -360, '_qe`d@fagc|D|MvcAzMxcA|MvcA|MvcAox@dM}TjDqf@uHug@}H_WaHa\_J}c@_M_aA}WcL_Dua@cLJWl@sHm@sHeCsGmE}EcGkCaHq@uEb@kALcGjCmE|EaAdCMGqi@gV}SmJo~@wa@gDyAgy@{^o^eP__@oPwx@q^yDeBm~@ua@mSeJeh@oUWs@uXgv@oCuHeTol@mM_^}CuIiEqLiWis@k@}AuGsQjCkAlE{EdCuGXsDR_Cm@sHeCsGsB{ByAaBkBy@wCqAaHq@_Hp@wB~@}Owc@cDcJcLk[gFyNwVkr@y@}BmAkDaV}p@wOgc@_Zoy@xK{mAzNg`BxCw\~IqbAzNi`BxNg`BrEwg@', 4237, 825, 330, '{"perKm": 620, "perMin": 210, "minFare": 4500, "baseFare": 1500}', 7000, 0.763, '2027-01-07 23:46:43.31+00');
INSERT INTO public.quotes VALUES ('791139d6-c70b-419b-97cd-c1a3ba356283', 'c3a8fd42-efbf-4728-8809-bda53537f337', 'c47a6ab7-6e7a-4146-be3e-5d4198fef561', 'a0749bae-1309-4da8-b0ec-7b5375f98bc3', '{"code": "van", "label": "Van", "seats": 6}', '{"lat": 19.4184, "lng": -99.1601, "address": "Orizaba y Álvaro Obregón"}', '{"lat": 19.4346, "lng": -99.1413, "address": "Palacio de Bellas Artes"}', NULL, -360, '_qe`d@fagc|D|MvcAzMxcA|MvcA|MvcAox@dM}TjDqf@uHug@}H_WaHa\_J}c@_M_aA}WcL_Dua@cLJWl@sHm@sHeCsGmE}EcGkCaHq@uEb@kALcGjCmE|EaAdCMGqi@gV}SmJo~@wa@gDyAgy@{^o^eP__@oPwx@q^yDeBm~@ua@mSeJeh@oUWs@uXgv@oCuHeTol@mM_^}CuIiEqLiWis@k@}AuGsQjCkAlE{EdCuGXsDR_Cm@sHeCsGsB{ByAaBkBy@wCqAaHq@_Hp@wB~@}Owc@cDcJcLk[gFyNwVkr@y@}BmAkDaV}p@wOgc@_Zoy@xK{mAzNg`BxCw\~IqbAzNi`BxNg`BrEwg@', 4237, 825, 330, '{"perKm": 1000, "perMin": 330, "minFare": 7500, "baseFare": 2500}', 11300, 1.059, '2027-01-07 23:46:43.31+00');
INSERT INTO public.quotes VALUES ('3555a788-c6ef-49d6-a096-bb2831206d01', 'c3a8fd42-efbf-4728-8809-bda53537f337', 'c47a6ab7-6e7a-4146-be3e-5d4198fef561', '0489914a-2c40-4e00-843f-f1709ef0d89d', '{"code": "foreigner", "label": "Turista", "seats": 4}', '{"lat": 19.4184, "lng": -99.1601, "address": "Orizaba y Álvaro Obregón"}', '{"lat": 19.4346, "lng": -99.1413, "address": "Palacio de Bellas Artes"}', NULL, -360, '_qe`d@fagc|D|MvcAzMxcA|MvcA|MvcAox@dM}TjDqf@uHug@}H_WaHa\_J}c@_M_aA}WcL_Dua@cLJWl@sHm@sHeCsGmE}EcGkCaHq@uEb@kALcGjCmE|EaAdCMGqi@gV}SmJo~@wa@gDyAgy@{^o^eP__@oPwx@q^yDeBm~@ua@mSeJeh@oUWs@uXgv@oCuHeTol@mM_^}CuIiEqLiWis@k@}AuGsQjCkAlE{EdCuGXsDR_Cm@sHeCsGsB{ByAaBkBy@wCqAaHq@_Hp@wB~@}Owc@cDcJcLk[gFyNwVkr@y@}BmAkDaV}p@wOgc@_Zoy@xK{mAzNg`BxCw\~IqbAzNi`BxNg`BrEwg@', 4237, 825, 330, '{"perKm": 850, "perMin": 300, "minFare": 8000, "baseFare": 3000}', 10700, 0.763, '2027-01-07 23:46:43.31+00');
INSERT INTO public.quotes VALUES ('fa7bf3d4-0a7a-4881-ac8b-e01755e43802', 'c3a8fd42-efbf-4728-8809-bda53537f337', 'c47a6ab7-6e7a-4146-be3e-5d4198fef561', '08689d0e-a034-4585-bbd4-a13e74d1273a', '{"code": "parcel", "label": "Paquetería", "seats": 0}', '{"lat": 19.4184, "lng": -99.1601, "address": "Orizaba y Álvaro Obregón"}', '{"lat": 19.4346, "lng": -99.1413, "address": "Palacio de Bellas Artes"}', NULL, -360, '_qe`d@fagc|D|MvcAzMxcA|MvcA|MvcAox@dM}TjDqf@uHug@}H_WaHa\_J}c@_M_aA}WcL_Dua@cLJWl@sHm@sHeCsGmE}EcGkCaHq@uEb@kALcGjCmE|EaAdCMGqi@gV}SmJo~@wa@gDyAgy@{^o^eP__@oPwx@q^yDeBm~@ua@mSeJeh@oUWs@uXgv@oCuHeTol@mM_^}CuIiEqLiWis@k@}AuGsQjCkAlE{EdCuGXsDR_Cm@sHeCsGsB{ByAaBkBy@wCqAaHq@_Hp@wB~@}Owc@cDcJcLk[gFyNwVkr@y@}BmAkDaV}p@wOgc@_Zoy@xK{mAzNg`BxCw\~IqbAzNi`BxNg`BrEwg@', 4237, 825, 330, '{"perKm": 560, "perMin": 170, "minFare": 4000, "baseFare": 1200}', 5900, 0.763, '2027-01-07 23:46:43.31+00');
INSERT INTO public.quotes VALUES ('d1c8b21e-ca26-4f4a-b1f8-1a7c98f346a9', 'c3a8fd42-efbf-4728-8809-bda53537f337', 'c47a6ab7-6e7a-4146-be3e-5d4198fef561', '274c4c22-f36b-4b2f-ab2d-4f8cf0138d37', '{"code": "car", "label": "Auto", "seats": 4}', '{"lat": 19.4184, "lng": -99.1601, "address": "Orizaba y Álvaro Obregón"}', '{"lat": 19.4346, "lng": -99.1413, "address": "Palacio de Bellas Artes"}', NULL, -360, '_qe`d@fagc|D|MvcAzMxcA|MvcA|MvcAox@dM}TjDqf@uHug@}H_WaHa\_J}c@_M_aA}WcL_Dua@cLJWl@sHm@sHeCsGmE}EcGkCaHq@uEb@kALcGjCmE|EaAdCMGqi@gV}SmJo~@wa@gDyAgy@{^o^eP__@oPwx@q^yDeBm~@ua@mSeJeh@oUWs@uXgv@oCuHeTol@mM_^}CuIiEqLiWis@k@}AuGsQjCkAlE{EdCuGXsDR_Cm@sHeCsGsB{ByAaBkBy@wCqAaHq@_Hp@wB~@}Owc@cDcJcLk[gFyNwVkr@y@}BmAkDaV}p@wOgc@_Zoy@xK{mAzNg`BxCw\~IqbAzNi`BxNg`BrEwg@', 4237, 825, 330, '{"perKm": 620, "perMin": 210, "minFare": 4500, "baseFare": 1500}', 7000, 0.763, '2027-01-07 23:46:43.679+00');
INSERT INTO public.quotes VALUES ('77ca2368-ae10-46ee-ac41-4c0c6d027813', 'c3a8fd42-efbf-4728-8809-bda53537f337', 'c47a6ab7-6e7a-4146-be3e-5d4198fef561', 'a0749bae-1309-4da8-b0ec-7b5375f98bc3', '{"code": "van", "label": "Van", "seats": 6}', '{"lat": 19.4184, "lng": -99.1601, "address": "Orizaba y Álvaro Obregón"}', '{"lat": 19.4346, "lng": -99.1413, "address": "Palacio de Bellas Artes"}', NULL, -360, '_qe`d@fagc|D|MvcAzMxcA|MvcA|MvcAox@dM}TjDqf@uHug@}H_WaHa\_J}c@_M_aA}WcL_Dua@cLJWl@sHm@sHeCsGmE}EcGkCaHq@uEb@kALcGjCmE|EaAdCMGqi@gV}SmJo~@wa@gDyAgy@{^o^eP__@oPwx@q^yDeBm~@ua@mSeJeh@oUWs@uXgv@oCuHeTol@mM_^}CuIiEqLiWis@k@}AuGsQjCkAlE{EdCuGXsDR_Cm@sHeCsGsB{ByAaBkBy@wCqAaHq@_Hp@wB~@}Owc@cDcJcLk[gFyNwVkr@y@}BmAkDaV}p@wOgc@_Zoy@xK{mAzNg`BxCw\~IqbAzNi`BxNg`BrEwg@', 4237, 825, 330, '{"perKm": 1000, "perMin": 330, "minFare": 7500, "baseFare": 2500}', 11300, 1.059, '2027-01-07 23:46:43.679+00');
INSERT INTO public.quotes VALUES ('54acb0b7-3e2c-4883-bae0-f419657b72cd', 'c3a8fd42-efbf-4728-8809-bda53537f337', 'c47a6ab7-6e7a-4146-be3e-5d4198fef561', '0489914a-2c40-4e00-843f-f1709ef0d89d', '{"code": "foreigner", "label": "Turista", "seats": 4}', '{"lat": 19.4184, "lng": -99.1601, "address": "Orizaba y Álvaro Obregón"}', '{"lat": 19.4346, "lng": -99.1413, "address": "Palacio de Bellas Artes"}', NULL, -360, '_qe`d@fagc|D|MvcAzMxcA|MvcA|MvcAox@dM}TjDqf@uHug@}H_WaHa\_J}c@_M_aA}WcL_Dua@cLJWl@sHm@sHeCsGmE}EcGkCaHq@uEb@kALcGjCmE|EaAdCMGqi@gV}SmJo~@wa@gDyAgy@{^o^eP__@oPwx@q^yDeBm~@ua@mSeJeh@oUWs@uXgv@oCuHeTol@mM_^}CuIiEqLiWis@k@}AuGsQjCkAlE{EdCuGXsDR_Cm@sHeCsGsB{ByAaBkBy@wCqAaHq@_Hp@wB~@}Owc@cDcJcLk[gFyNwVkr@y@}BmAkDaV}p@wOgc@_Zoy@xK{mAzNg`BxCw\~IqbAzNi`BxNg`BrEwg@', 4237, 825, 330, '{"perKm": 850, "perMin": 300, "minFare": 8000, "baseFare": 3000}', 10700, 0.763, '2027-01-07 23:46:43.679+00');
INSERT INTO public.quotes VALUES ('f387e468-486f-437c-b560-0b3da06c8de6', 'c3a8fd42-efbf-4728-8809-bda53537f337', 'c47a6ab7-6e7a-4146-be3e-5d4198fef561', '08689d0e-a034-4585-bbd4-a13e74d1273a', '{"code": "parcel", "label": "Paquetería", "seats": 0}', '{"lat": 19.4184, "lng": -99.1601, "address": "Orizaba y Álvaro Obregón"}', '{"lat": 19.4346, "lng": -99.1413, "address": "Palacio de Bellas Artes"}', NULL, -360, '_qe`d@fagc|D|MvcAzMxcA|MvcA|MvcAox@dM}TjDqf@uHug@}H_WaHa\_J}c@_M_aA}WcL_Dua@cLJWl@sHm@sHeCsGmE}EcGkCaHq@uEb@kALcGjCmE|EaAdCMGqi@gV}SmJo~@wa@gDyAgy@{^o^eP__@oPwx@q^yDeBm~@ua@mSeJeh@oUWs@uXgv@oCuHeTol@mM_^}CuIiEqLiWis@k@}AuGsQjCkAlE{EdCuGXsDR_Cm@sHeCsGsB{ByAaBkBy@wCqAaHq@_Hp@wB~@}Owc@cDcJcLk[gFyNwVkr@y@}BmAkDaV}p@wOgc@_Zoy@xK{mAzNg`BxCw\~IqbAzNi`BxNg`BrEwg@', 4237, 825, 330, '{"perKm": 560, "perMin": 170, "minFare": 4000, "baseFare": 1200}', 5900, 0.763, '2027-01-07 23:46:43.679+00');
INSERT INTO public.quotes VALUES ('1dc247fb-cdd3-45c5-9412-e78e2863856b', 'c3a8fd42-efbf-4728-8809-bda53537f337', 'c47a6ab7-6e7a-4146-be3e-5d4198fef561', '274c4c22-f36b-4b2f-ab2d-4f8cf0138d37', '{"code": "car", "label": "Auto", "seats": 4}', '{"lat": 19.4184, "lng": -99.1601, "address": "Orizaba y Álvaro Obregón"}', '{"lat": 19.4346, "lng": -99.1413, "address": "Palacio de Bellas Artes"}', NULL, -360, '_qe`d@fagc|D|MvcAzMxcA|MvcA|MvcAox@dM}TjDqf@uHug@}H_WaHa\_J}c@_M_aA}WcL_Dua@cLJWl@sHm@sHeCsGmE}EcGkCaHq@uEb@kALcGjCmE|EaAdCMGqi@gV}SmJo~@wa@gDyAgy@{^o^eP__@oPwx@q^yDeBm~@ua@mSeJeh@oUWs@uXgv@oCuHeTol@mM_^}CuIiEqLiWis@k@}AuGsQjCkAlE{EdCuGXsDR_Cm@sHeCsGsB{ByAaBkBy@wCqAaHq@_Hp@wB~@}Owc@cDcJcLk[gFyNwVkr@y@}BmAkDaV}p@wOgc@_Zoy@xK{mAzNg`BxCw\~IqbAzNi`BxNg`BrEwg@', 4237, 825, 330, '{"perKm": 620, "perMin": 210, "minFare": 4500, "baseFare": 1500}', 7000, 0.763, '2027-01-07 23:46:43.999+00');
INSERT INTO public.quotes VALUES ('29d0795f-95cb-49de-afb0-211ca4dd1b38', 'c3a8fd42-efbf-4728-8809-bda53537f337', 'c47a6ab7-6e7a-4146-be3e-5d4198fef561', 'a0749bae-1309-4da8-b0ec-7b5375f98bc3', '{"code": "van", "label": "Van", "seats": 6}', '{"lat": 19.4184, "lng": -99.1601, "address": "Orizaba y Álvaro Obregón"}', '{"lat": 19.4346, "lng": -99.1413, "address": "Palacio de Bellas Artes"}', NULL, -360, '_qe`d@fagc|D|MvcAzMxcA|MvcA|MvcAox@dM}TjDqf@uHug@}H_WaHa\_J}c@_M_aA}WcL_Dua@cLJWl@sHm@sHeCsGmE}EcGkCaHq@uEb@kALcGjCmE|EaAdCMGqi@gV}SmJo~@wa@gDyAgy@{^o^eP__@oPwx@q^yDeBm~@ua@mSeJeh@oUWs@uXgv@oCuHeTol@mM_^}CuIiEqLiWis@k@}AuGsQjCkAlE{EdCuGXsDR_Cm@sHeCsGsB{ByAaBkBy@wCqAaHq@_Hp@wB~@}Owc@cDcJcLk[gFyNwVkr@y@}BmAkDaV}p@wOgc@_Zoy@xK{mAzNg`BxCw\~IqbAzNi`BxNg`BrEwg@', 4237, 825, 330, '{"perKm": 1000, "perMin": 330, "minFare": 7500, "baseFare": 2500}', 11300, 1.059, '2027-01-07 23:46:43.999+00');
INSERT INTO public.quotes VALUES ('97cea8c8-8606-4c67-ad5a-c5fb166652a0', 'c3a8fd42-efbf-4728-8809-bda53537f337', 'c47a6ab7-6e7a-4146-be3e-5d4198fef561', '0489914a-2c40-4e00-843f-f1709ef0d89d', '{"code": "foreigner", "label": "Turista", "seats": 4}', '{"lat": 19.4184, "lng": -99.1601, "address": "Orizaba y Álvaro Obregón"}', '{"lat": 19.4346, "lng": -99.1413, "address": "Palacio de Bellas Artes"}', NULL, -360, '_qe`d@fagc|D|MvcAzMxcA|MvcA|MvcAox@dM}TjDqf@uHug@}H_WaHa\_J}c@_M_aA}WcL_Dua@cLJWl@sHm@sHeCsGmE}EcGkCaHq@uEb@kALcGjCmE|EaAdCMGqi@gV}SmJo~@wa@gDyAgy@{^o^eP__@oPwx@q^yDeBm~@ua@mSeJeh@oUWs@uXgv@oCuHeTol@mM_^}CuIiEqLiWis@k@}AuGsQjCkAlE{EdCuGXsDR_Cm@sHeCsGsB{ByAaBkBy@wCqAaHq@_Hp@wB~@}Owc@cDcJcLk[gFyNwVkr@y@}BmAkDaV}p@wOgc@_Zoy@xK{mAzNg`BxCw\~IqbAzNi`BxNg`BrEwg@', 4237, 825, 330, '{"perKm": 850, "perMin": 300, "minFare": 8000, "baseFare": 3000}', 10700, 0.763, '2027-01-07 23:46:43.999+00');
INSERT INTO public.quotes VALUES ('3253ff00-3f68-4c55-ad1f-ce9717e74dcc', 'c3a8fd42-efbf-4728-8809-bda53537f337', 'c47a6ab7-6e7a-4146-be3e-5d4198fef561', '08689d0e-a034-4585-bbd4-a13e74d1273a', '{"code": "parcel", "label": "Paquetería", "seats": 0}', '{"lat": 19.4184, "lng": -99.1601, "address": "Orizaba y Álvaro Obregón"}', '{"lat": 19.4346, "lng": -99.1413, "address": "Palacio de Bellas Artes"}', NULL, -360, '_qe`d@fagc|D|MvcAzMxcA|MvcA|MvcAox@dM}TjDqf@uHug@}H_WaHa\_J}c@_M_aA}WcL_Dua@cLJWl@sHm@sHeCsGmE}EcGkCaHq@uEb@kALcGjCmE|EaAdCMGqi@gV}SmJo~@wa@gDyAgy@{^o^eP__@oPwx@q^yDeBm~@ua@mSeJeh@oUWs@uXgv@oCuHeTol@mM_^}CuIiEqLiWis@k@}AuGsQjCkAlE{EdCuGXsDR_Cm@sHeCsGsB{ByAaBkBy@wCqAaHq@_Hp@wB~@}Owc@cDcJcLk[gFyNwVkr@y@}BmAkDaV}p@wOgc@_Zoy@xK{mAzNg`BxCw\~IqbAzNi`BxNg`BrEwg@', 4237, 825, 330, '{"perKm": 560, "perMin": 170, "minFare": 4000, "baseFare": 1200}', 5900, 0.763, '2027-01-07 23:46:43.999+00');
INSERT INTO public.quotes VALUES ('176dbee9-ca67-4a61-9f85-f5d1044e793a', 'c3a8fd42-efbf-4728-8809-bda53537f337', 'c47a6ab7-6e7a-4146-be3e-5d4198fef561', '274c4c22-f36b-4b2f-ab2d-4f8cf0138d37', '{"code": "car", "label": "Auto", "seats": 4}', '{"lat": 19.4184, "lng": -99.1601, "address": "Orizaba y Álvaro Obregón"}', '{"lat": 19.4346, "lng": -99.1413, "address": "Palacio de Bellas Artes"}', '2027-01-08 23:41:44.372+00', -360, '_qe`d@fagc|D|MvcAzMxcA|MvcA|MvcAox@dM}TjDqf@uHug@}H_WaHa\_J}c@_M_aA}WcL_Dua@cLJWl@sHm@sHeCsGmE}EcGkCaHq@uEb@kALcGjCmE|EaAdCMGqi@gV}SmJo~@wa@gDyAgy@{^o^eP__@oPwx@q^yDeBm~@ua@mSeJeh@oUWs@uXgv@oCuHeTol@mM_^}CuIiEqLiWis@k@}AuGsQjCkAlE{EdCuGXsDR_Cm@sHeCsGsB{ByAaBkBy@wCqAaHq@_Hp@wB~@}Owc@cDcJcLk[gFyNwVkr@y@}BmAkDaV}p@wOgc@_Zoy@xK{mAzNg`BxCw\~IqbAzNi`BxNg`BrEwg@', 4237, 825, 330, '{"perKm": 620, "perMin": 210, "minFare": 4500, "baseFare": 1500}', 7000, 0.763, '2027-01-07 23:46:44.374+00');
INSERT INTO public.quotes VALUES ('7e4e8470-faf4-40b0-8219-ce75bd2c063f', 'c3a8fd42-efbf-4728-8809-bda53537f337', 'c47a6ab7-6e7a-4146-be3e-5d4198fef561', 'a0749bae-1309-4da8-b0ec-7b5375f98bc3', '{"code": "van", "label": "Van", "seats": 6}', '{"lat": 19.4184, "lng": -99.1601, "address": "Orizaba y Álvaro Obregón"}', '{"lat": 19.4346, "lng": -99.1413, "address": "Palacio de Bellas Artes"}', '2027-01-08 23:41:44.372+00', -360, '_qe`d@fagc|D|MvcAzMxcA|MvcA|MvcAox@dM}TjDqf@uHug@}H_WaHa\_J}c@_M_aA}WcL_Dua@cLJWl@sHm@sHeCsGmE}EcGkCaHq@uEb@kALcGjCmE|EaAdCMGqi@gV}SmJo~@wa@gDyAgy@{^o^eP__@oPwx@q^yDeBm~@ua@mSeJeh@oUWs@uXgv@oCuHeTol@mM_^}CuIiEqLiWis@k@}AuGsQjCkAlE{EdCuGXsDR_Cm@sHeCsGsB{ByAaBkBy@wCqAaHq@_Hp@wB~@}Owc@cDcJcLk[gFyNwVkr@y@}BmAkDaV}p@wOgc@_Zoy@xK{mAzNg`BxCw\~IqbAzNi`BxNg`BrEwg@', 4237, 825, 330, '{"perKm": 1000, "perMin": 330, "minFare": 7500, "baseFare": 2500}', 11300, 1.059, '2027-01-07 23:46:44.374+00');
INSERT INTO public.quotes VALUES ('7fe836de-a9dc-4721-b177-b51a506e1005', 'c3a8fd42-efbf-4728-8809-bda53537f337', 'c47a6ab7-6e7a-4146-be3e-5d4198fef561', '0489914a-2c40-4e00-843f-f1709ef0d89d', '{"code": "foreigner", "label": "Turista", "seats": 4}', '{"lat": 19.4184, "lng": -99.1601, "address": "Orizaba y Álvaro Obregón"}', '{"lat": 19.4346, "lng": -99.1413, "address": "Palacio de Bellas Artes"}', '2027-01-08 23:41:44.372+00', -360, '_qe`d@fagc|D|MvcAzMxcA|MvcA|MvcAox@dM}TjDqf@uHug@}H_WaHa\_J}c@_M_aA}WcL_Dua@cLJWl@sHm@sHeCsGmE}EcGkCaHq@uEb@kALcGjCmE|EaAdCMGqi@gV}SmJo~@wa@gDyAgy@{^o^eP__@oPwx@q^yDeBm~@ua@mSeJeh@oUWs@uXgv@oCuHeTol@mM_^}CuIiEqLiWis@k@}AuGsQjCkAlE{EdCuGXsDR_Cm@sHeCsGsB{ByAaBkBy@wCqAaHq@_Hp@wB~@}Owc@cDcJcLk[gFyNwVkr@y@}BmAkDaV}p@wOgc@_Zoy@xK{mAzNg`BxCw\~IqbAzNi`BxNg`BrEwg@', 4237, 825, 330, '{"perKm": 850, "perMin": 300, "minFare": 8000, "baseFare": 3000}', 10700, 0.763, '2027-01-07 23:46:44.374+00');
INSERT INTO public.quotes VALUES ('42d3d08d-7daf-44b3-9cb9-1b71fdbbd30b', 'c3a8fd42-efbf-4728-8809-bda53537f337', 'c47a6ab7-6e7a-4146-be3e-5d4198fef561', '08689d0e-a034-4585-bbd4-a13e74d1273a', '{"code": "parcel", "label": "Paquetería", "seats": 0}', '{"lat": 19.4184, "lng": -99.1601, "address": "Orizaba y Álvaro Obregón"}', '{"lat": 19.4346, "lng": -99.1413, "address": "Palacio de Bellas Artes"}', '2027-01-08 23:41:44.372+00', -360, '_qe`d@fagc|D|MvcAzMxcA|MvcA|MvcAox@dM}TjDqf@uHug@}H_WaHa\_J}c@_M_aA}WcL_Dua@cLJWl@sHm@sHeCsGmE}EcGkCaHq@uEb@kALcGjCmE|EaAdCMGqi@gV}SmJo~@wa@gDyAgy@{^o^eP__@oPwx@q^yDeBm~@ua@mSeJeh@oUWs@uXgv@oCuHeTol@mM_^}CuIiEqLiWis@k@}AuGsQjCkAlE{EdCuGXsDR_Cm@sHeCsGsB{ByAaBkBy@wCqAaHq@_Hp@wB~@}Owc@cDcJcLk[gFyNwVkr@y@}BmAkDaV}p@wOgc@_Zoy@xK{mAzNg`BxCw\~IqbAzNi`BxNg`BrEwg@', 4237, 825, 330, '{"perKm": 560, "perMin": 170, "minFare": 4000, "baseFare": 1200}', 5900, 0.763, '2027-01-07 23:46:44.374+00');
INSERT INTO public.quotes VALUES ('54611b0d-f9ba-43d0-b9db-69192b58c64c', 'c3a8fd42-efbf-4728-8809-bda53537f337', 'c47a6ab7-6e7a-4146-be3e-5d4198fef561', '274c4c22-f36b-4b2f-ab2d-4f8cf0138d37', '{"code": "car", "label": "Auto", "seats": 4}', '{"lat": 19.4184, "lng": -99.1601, "address": "Orizaba y Álvaro Obregón"}', '{"lat": 19.4346, "lng": -99.1413, "address": "Palacio de Bellas Artes"}', NULL, -360, '_qe`d@fagc|D|MvcAzMxcA|MvcA|MvcAox@dM}TjDqf@uHug@}H_WaHa\_J}c@_M_aA}WcL_Dua@cLJWl@sHm@sHeCsGmE}EcGkCaHq@uEb@kALcGjCmE|EaAdCMGqi@gV}SmJo~@wa@gDyAgy@{^o^eP__@oPwx@q^yDeBm~@ua@mSeJeh@oUWs@uXgv@oCuHeTol@mM_^}CuIiEqLiWis@k@}AuGsQjCkAlE{EdCuGXsDR_Cm@sHeCsGsB{ByAaBkBy@wCqAaHq@_Hp@wB~@}Owc@cDcJcLk[gFyNwVkr@y@}BmAkDaV}p@wOgc@_Zoy@xK{mAzNg`BxCw\~IqbAzNi`BxNg`BrEwg@', 4237, 825, 330, '{"perKm": 620, "perMin": 210, "minFare": 4500, "baseFare": 1500}', 7000, 0.763, '2027-01-07 23:46:45.101+00');
INSERT INTO public.quotes VALUES ('2395e3e3-4ccc-49bc-9e30-267facf99e75', 'c3a8fd42-efbf-4728-8809-bda53537f337', 'c47a6ab7-6e7a-4146-be3e-5d4198fef561', 'a0749bae-1309-4da8-b0ec-7b5375f98bc3', '{"code": "van", "label": "Van", "seats": 6}', '{"lat": 19.4184, "lng": -99.1601, "address": "Orizaba y Álvaro Obregón"}', '{"lat": 19.4346, "lng": -99.1413, "address": "Palacio de Bellas Artes"}', NULL, -360, '_qe`d@fagc|D|MvcAzMxcA|MvcA|MvcAox@dM}TjDqf@uHug@}H_WaHa\_J}c@_M_aA}WcL_Dua@cLJWl@sHm@sHeCsGmE}EcGkCaHq@uEb@kALcGjCmE|EaAdCMGqi@gV}SmJo~@wa@gDyAgy@{^o^eP__@oPwx@q^yDeBm~@ua@mSeJeh@oUWs@uXgv@oCuHeTol@mM_^}CuIiEqLiWis@k@}AuGsQjCkAlE{EdCuGXsDR_Cm@sHeCsGsB{ByAaBkBy@wCqAaHq@_Hp@wB~@}Owc@cDcJcLk[gFyNwVkr@y@}BmAkDaV}p@wOgc@_Zoy@xK{mAzNg`BxCw\~IqbAzNi`BxNg`BrEwg@', 4237, 825, 330, '{"perKm": 1000, "perMin": 330, "minFare": 7500, "baseFare": 2500}', 11300, 1.059, '2027-01-07 23:46:45.101+00');
INSERT INTO public.quotes VALUES ('b62e7f42-2af7-417f-a1ec-86a42f0769d1', 'c3a8fd42-efbf-4728-8809-bda53537f337', 'c47a6ab7-6e7a-4146-be3e-5d4198fef561', '0489914a-2c40-4e00-843f-f1709ef0d89d', '{"code": "foreigner", "label": "Turista", "seats": 4}', '{"lat": 19.4184, "lng": -99.1601, "address": "Orizaba y Álvaro Obregón"}', '{"lat": 19.4346, "lng": -99.1413, "address": "Palacio de Bellas Artes"}', NULL, -360, '_qe`d@fagc|D|MvcAzMxcA|MvcA|MvcAox@dM}TjDqf@uHug@}H_WaHa\_J}c@_M_aA}WcL_Dua@cLJWl@sHm@sHeCsGmE}EcGkCaHq@uEb@kALcGjCmE|EaAdCMGqi@gV}SmJo~@wa@gDyAgy@{^o^eP__@oPwx@q^yDeBm~@ua@mSeJeh@oUWs@uXgv@oCuHeTol@mM_^}CuIiEqLiWis@k@}AuGsQjCkAlE{EdCuGXsDR_Cm@sHeCsGsB{ByAaBkBy@wCqAaHq@_Hp@wB~@}Owc@cDcJcLk[gFyNwVkr@y@}BmAkDaV}p@wOgc@_Zoy@xK{mAzNg`BxCw\~IqbAzNi`BxNg`BrEwg@', 4237, 825, 330, '{"perKm": 850, "perMin": 300, "minFare": 8000, "baseFare": 3000}', 10700, 0.763, '2027-01-07 23:46:45.101+00');
INSERT INTO public.quotes VALUES ('d14f66bd-55ce-48c5-b0e2-236d32abbb20', 'c3a8fd42-efbf-4728-8809-bda53537f337', 'c47a6ab7-6e7a-4146-be3e-5d4198fef561', '08689d0e-a034-4585-bbd4-a13e74d1273a', '{"code": "parcel", "label": "Paquetería", "seats": 0}', '{"lat": 19.4184, "lng": -99.1601, "address": "Orizaba y Álvaro Obregón"}', '{"lat": 19.4346, "lng": -99.1413, "address": "Palacio de Bellas Artes"}', NULL, -360, '_qe`d@fagc|D|MvcAzMxcA|MvcA|MvcAox@dM}TjDqf@uHug@}H_WaHa\_J}c@_M_aA}WcL_Dua@cLJWl@sHm@sHeCsGmE}EcGkCaHq@uEb@kALcGjCmE|EaAdCMGqi@gV}SmJo~@wa@gDyAgy@{^o^eP__@oPwx@q^yDeBm~@ua@mSeJeh@oUWs@uXgv@oCuHeTol@mM_^}CuIiEqLiWis@k@}AuGsQjCkAlE{EdCuGXsDR_Cm@sHeCsGsB{ByAaBkBy@wCqAaHq@_Hp@wB~@}Owc@cDcJcLk[gFyNwVkr@y@}BmAkDaV}p@wOgc@_Zoy@xK{mAzNg`BxCw\~IqbAzNi`BxNg`BrEwg@', 4237, 825, 330, '{"perKm": 560, "perMin": 170, "minFare": 4000, "baseFare": 1200}', 5900, 0.763, '2027-01-07 23:46:45.101+00');
INSERT INTO public.quotes VALUES ('868d41ad-1452-4b55-a120-f0b5c51e2c31', '064aaef0-b5b7-45f5-b022-2ed8e8e634a6', 'c47a6ab7-6e7a-4146-be3e-5d4198fef561', '274c4c22-f36b-4b2f-ab2d-4f8cf0138d37', '{"code": "car", "label": "Auto", "seats": 4}', '{"lat": 19.4184, "lng": -99.1601, "address": "Orizaba y Álvaro Obregón"}', '{"lat": 19.4346, "lng": -99.1413, "address": "Palacio de Bellas Artes"}', NULL, -360, '_qe`d@fagc|D|MvcAzMxcA|MvcA|MvcAox@dM}TjDqf@uHug@}H_WaHa\_J}c@_M_aA}WcL_Dua@cLJWl@sHm@sHeCsGmE}EcGkCaHq@uEb@kALcGjCmE|EaAdCMGqi@gV}SmJo~@wa@gDyAgy@{^o^eP__@oPwx@q^yDeBm~@ua@mSeJeh@oUWs@uXgv@oCuHeTol@mM_^}CuIiEqLiWis@k@}AuGsQjCkAlE{EdCuGXsDR_Cm@sHeCsGsB{ByAaBkBy@wCqAaHq@_Hp@wB~@}Owc@cDcJcLk[gFyNwVkr@y@}BmAkDaV}p@wOgc@_Zoy@xK{mAzNg`BxCw\~IqbAzNi`BxNg`BrEwg@', 4237, 825, 330, '{"perKm": 620, "perMin": 210, "minFare": 4500, "baseFare": 1500}', 7000, 0.763, '2027-01-07 23:46:45.147+00');
INSERT INTO public.quotes VALUES ('07379c26-c75e-4bda-962e-937859114f40', '064aaef0-b5b7-45f5-b022-2ed8e8e634a6', 'c47a6ab7-6e7a-4146-be3e-5d4198fef561', 'a0749bae-1309-4da8-b0ec-7b5375f98bc3', '{"code": "van", "label": "Van", "seats": 6}', '{"lat": 19.4184, "lng": -99.1601, "address": "Orizaba y Álvaro Obregón"}', '{"lat": 19.4346, "lng": -99.1413, "address": "Palacio de Bellas Artes"}', NULL, -360, '_qe`d@fagc|D|MvcAzMxcA|MvcA|MvcAox@dM}TjDqf@uHug@}H_WaHa\_J}c@_M_aA}WcL_Dua@cLJWl@sHm@sHeCsGmE}EcGkCaHq@uEb@kALcGjCmE|EaAdCMGqi@gV}SmJo~@wa@gDyAgy@{^o^eP__@oPwx@q^yDeBm~@ua@mSeJeh@oUWs@uXgv@oCuHeTol@mM_^}CuIiEqLiWis@k@}AuGsQjCkAlE{EdCuGXsDR_Cm@sHeCsGsB{ByAaBkBy@wCqAaHq@_Hp@wB~@}Owc@cDcJcLk[gFyNwVkr@y@}BmAkDaV}p@wOgc@_Zoy@xK{mAzNg`BxCw\~IqbAzNi`BxNg`BrEwg@', 4237, 825, 330, '{"perKm": 1000, "perMin": 330, "minFare": 7500, "baseFare": 2500}', 11300, 1.059, '2027-01-07 23:46:45.147+00');
INSERT INTO public.quotes VALUES ('2445704e-8d05-4cde-921a-e41b1745c30c', '064aaef0-b5b7-45f5-b022-2ed8e8e634a6', 'c47a6ab7-6e7a-4146-be3e-5d4198fef561', '0489914a-2c40-4e00-843f-f1709ef0d89d', '{"code": "foreigner", "label": "Turista", "seats": 4}', '{"lat": 19.4184, "lng": -99.1601, "address": "Orizaba y Álvaro Obregón"}', '{"lat": 19.4346, "lng": -99.1413, "address": "Palacio de Bellas Artes"}', NULL, -360, '_qe`d@fagc|D|MvcAzMxcA|MvcA|MvcAox@dM}TjDqf@uHug@}H_WaHa\_J}c@_M_aA}WcL_Dua@cLJWl@sHm@sHeCsGmE}EcGkCaHq@uEb@kALcGjCmE|EaAdCMGqi@gV}SmJo~@wa@gDyAgy@{^o^eP__@oPwx@q^yDeBm~@ua@mSeJeh@oUWs@uXgv@oCuHeTol@mM_^}CuIiEqLiWis@k@}AuGsQjCkAlE{EdCuGXsDR_Cm@sHeCsGsB{ByAaBkBy@wCqAaHq@_Hp@wB~@}Owc@cDcJcLk[gFyNwVkr@y@}BmAkDaV}p@wOgc@_Zoy@xK{mAzNg`BxCw\~IqbAzNi`BxNg`BrEwg@', 4237, 825, 330, '{"perKm": 850, "perMin": 300, "minFare": 8000, "baseFare": 3000}', 10700, 0.763, '2027-01-07 23:46:45.147+00');
INSERT INTO public.quotes VALUES ('669eddbb-9a89-476c-a939-66b801fbc3a9', 'c3a8fd42-efbf-4728-8809-bda53537f337', 'c47a6ab7-6e7a-4146-be3e-5d4198fef561', '274c4c22-f36b-4b2f-ab2d-4f8cf0138d37', '{"code": "car", "label": "Auto", "seats": 4}', '{"lat": 19.4184, "lng": -99.1601, "address": "Orizaba y Álvaro Obregón"}', '{"lat": 19.4346, "lng": -99.1413, "address": "Palacio de Bellas Artes"}', NULL, -360, '_qe`d@fagc|D|MvcAzMxcA|MvcA|MvcAox@dM}TjDqf@uHug@}H_WaHa\_J}c@_M_aA}WcL_Dua@cLJWl@sHm@sHeCsGmE}EcGkCaHq@uEb@kALcGjCmE|EaAdCMGqi@gV}SmJo~@wa@gDyAgy@{^o^eP__@oPwx@q^yDeBm~@ua@mSeJeh@oUWs@uXgv@oCuHeTol@mM_^}CuIiEqLiWis@k@}AuGsQjCkAlE{EdCuGXsDR_Cm@sHeCsGsB{ByAaBkBy@wCqAaHq@_Hp@wB~@}Owc@cDcJcLk[gFyNwVkr@y@}BmAkDaV}p@wOgc@_Zoy@xK{mAzNg`BxCw\~IqbAzNi`BxNg`BrEwg@', 4237, 825, 330, '{"perKm": 620, "perMin": 210, "minFare": 4500, "baseFare": 1500}', 7000, 0.763, '2027-01-07 23:46:44.432+00');
INSERT INTO public.quotes VALUES ('c4d451c3-98ab-4568-8417-2f912652a629', 'c3a8fd42-efbf-4728-8809-bda53537f337', 'c47a6ab7-6e7a-4146-be3e-5d4198fef561', 'a0749bae-1309-4da8-b0ec-7b5375f98bc3', '{"code": "van", "label": "Van", "seats": 6}', '{"lat": 19.4184, "lng": -99.1601, "address": "Orizaba y Álvaro Obregón"}', '{"lat": 19.4346, "lng": -99.1413, "address": "Palacio de Bellas Artes"}', NULL, -360, '_qe`d@fagc|D|MvcAzMxcA|MvcA|MvcAox@dM}TjDqf@uHug@}H_WaHa\_J}c@_M_aA}WcL_Dua@cLJWl@sHm@sHeCsGmE}EcGkCaHq@uEb@kALcGjCmE|EaAdCMGqi@gV}SmJo~@wa@gDyAgy@{^o^eP__@oPwx@q^yDeBm~@ua@mSeJeh@oUWs@uXgv@oCuHeTol@mM_^}CuIiEqLiWis@k@}AuGsQjCkAlE{EdCuGXsDR_Cm@sHeCsGsB{ByAaBkBy@wCqAaHq@_Hp@wB~@}Owc@cDcJcLk[gFyNwVkr@y@}BmAkDaV}p@wOgc@_Zoy@xK{mAzNg`BxCw\~IqbAzNi`BxNg`BrEwg@', 4237, 825, 330, '{"perKm": 1000, "perMin": 330, "minFare": 7500, "baseFare": 2500}', 11300, 1.059, '2027-01-07 23:46:44.432+00');
INSERT INTO public.quotes VALUES ('a0cba62a-3be0-4d07-ac07-cf519efd7284', 'c3a8fd42-efbf-4728-8809-bda53537f337', 'c47a6ab7-6e7a-4146-be3e-5d4198fef561', '0489914a-2c40-4e00-843f-f1709ef0d89d', '{"code": "foreigner", "label": "Turista", "seats": 4}', '{"lat": 19.4184, "lng": -99.1601, "address": "Orizaba y Álvaro Obregón"}', '{"lat": 19.4346, "lng": -99.1413, "address": "Palacio de Bellas Artes"}', NULL, -360, '_qe`d@fagc|D|MvcAzMxcA|MvcA|MvcAox@dM}TjDqf@uHug@}H_WaHa\_J}c@_M_aA}WcL_Dua@cLJWl@sHm@sHeCsGmE}EcGkCaHq@uEb@kALcGjCmE|EaAdCMGqi@gV}SmJo~@wa@gDyAgy@{^o^eP__@oPwx@q^yDeBm~@ua@mSeJeh@oUWs@uXgv@oCuHeTol@mM_^}CuIiEqLiWis@k@}AuGsQjCkAlE{EdCuGXsDR_Cm@sHeCsGsB{ByAaBkBy@wCqAaHq@_Hp@wB~@}Owc@cDcJcLk[gFyNwVkr@y@}BmAkDaV}p@wOgc@_Zoy@xK{mAzNg`BxCw\~IqbAzNi`BxNg`BrEwg@', 4237, 825, 330, '{"perKm": 850, "perMin": 300, "minFare": 8000, "baseFare": 3000}', 10700, 0.763, '2027-01-07 23:46:44.432+00');
INSERT INTO public.quotes VALUES ('47e72a83-2d7d-4072-9af9-0a8ed2361795', 'c3a8fd42-efbf-4728-8809-bda53537f337', 'c47a6ab7-6e7a-4146-be3e-5d4198fef561', '08689d0e-a034-4585-bbd4-a13e74d1273a', '{"code": "parcel", "label": "Paquetería", "seats": 0}', '{"lat": 19.4184, "lng": -99.1601, "address": "Orizaba y Álvaro Obregón"}', '{"lat": 19.4346, "lng": -99.1413, "address": "Palacio de Bellas Artes"}', NULL, -360, '_qe`d@fagc|D|MvcAzMxcA|MvcA|MvcAox@dM}TjDqf@uHug@}H_WaHa\_J}c@_M_aA}WcL_Dua@cLJWl@sHm@sHeCsGmE}EcGkCaHq@uEb@kALcGjCmE|EaAdCMGqi@gV}SmJo~@wa@gDyAgy@{^o^eP__@oPwx@q^yDeBm~@ua@mSeJeh@oUWs@uXgv@oCuHeTol@mM_^}CuIiEqLiWis@k@}AuGsQjCkAlE{EdCuGXsDR_Cm@sHeCsGsB{ByAaBkBy@wCqAaHq@_Hp@wB~@}Owc@cDcJcLk[gFyNwVkr@y@}BmAkDaV}p@wOgc@_Zoy@xK{mAzNg`BxCw\~IqbAzNi`BxNg`BrEwg@', 4237, 825, 330, '{"perKm": 560, "perMin": 170, "minFare": 4000, "baseFare": 1200}', 5900, 0.763, '2027-01-07 23:46:44.432+00');
INSERT INTO public.quotes VALUES ('e6272a7d-212e-4d53-9d99-5afcd95e6df9', '064aaef0-b5b7-45f5-b022-2ed8e8e634a6', 'c47a6ab7-6e7a-4146-be3e-5d4198fef561', '08689d0e-a034-4585-bbd4-a13e74d1273a', '{"code": "parcel", "label": "Paquetería", "seats": 0}', '{"lat": 19.4184, "lng": -99.1601, "address": "Orizaba y Álvaro Obregón"}', '{"lat": 19.4346, "lng": -99.1413, "address": "Palacio de Bellas Artes"}', NULL, -360, '_qe`d@fagc|D|MvcAzMxcA|MvcA|MvcAox@dM}TjDqf@uHug@}H_WaHa\_J}c@_M_aA}WcL_Dua@cLJWl@sHm@sHeCsGmE}EcGkCaHq@uEb@kALcGjCmE|EaAdCMGqi@gV}SmJo~@wa@gDyAgy@{^o^eP__@oPwx@q^yDeBm~@ua@mSeJeh@oUWs@uXgv@oCuHeTol@mM_^}CuIiEqLiWis@k@}AuGsQjCkAlE{EdCuGXsDR_Cm@sHeCsGsB{ByAaBkBy@wCqAaHq@_Hp@wB~@}Owc@cDcJcLk[gFyNwVkr@y@}BmAkDaV}p@wOgc@_Zoy@xK{mAzNg`BxCw\~IqbAzNi`BxNg`BrEwg@', 4237, 825, 330, '{"perKm": 560, "perMin": 170, "minFare": 4000, "baseFare": 1200}', 5900, 0.763, '2027-01-07 23:46:45.147+00');
INSERT INTO public.safety_alerts VALUES ('074a8c90-8e32-4b45-ad18-04bdfacacdf5', '6e9b134b-ea8f-4396-a779-ffc3fd5bd8c5', 'emergency', '2027-01-07 23:41:44.652+00', NULL, NULL, NULL, NULL);
INSERT INTO public.safety_choices VALUES ('c3a8fd42-efbf-4728-8809-bda53537f337', false, 'always', '{33947bbd-38fd-4ea4-b9fc-f253caae1e7f}');
INSERT INTO public.saved_places VALUES ('ceb0881a-43f0-4aef-8b08-8a5168219cc8', 'c3a8fd42-efbf-4728-8809-bda53537f337', 'other', 'Dentista', '{"lat": 19.4346, "lng": -99.1413, "address": "Palacio de Bellas Artes"}');
INSERT INTO public.share_links VALUES ('7681098d-0cb9-446e-8c39-3c5c9db3c8d9', 'c461d9e7-bce4-409a-8420-f185920221af', 'pInwat7pY5P3jsy4nNEifTY9l6XfKZgmiFK2RDB59Wk', 'automatic', '33947bbd-38fd-4ea4-b9fc-f253caae1e7f', 'Tía Chela', '2027-01-07 23:41:42.993+00', NULL, '2027-01-08 00:41:43.069+00', false, false);
INSERT INTO public.share_links VALUES ('9f939c21-a9cf-4ed9-a56a-29f639e467a9', 'c7848bfa-9977-4ac3-a734-40dff22d6df1', 'J_TQ5s0enuqD3AtOKsv1YVyj2bLdz_KiZTH0RBWh3-o', 'automatic', '33947bbd-38fd-4ea4-b9fc-f253caae1e7f', 'Tía Chela', '2027-01-07 23:41:43.445+00', NULL, '2027-01-08 00:41:43.509+00', false, false);
INSERT INTO public.share_links VALUES ('42e854db-2cd3-4b8c-8248-f1ae377fdfd7', '37d0d0ee-134e-4997-bf71-24434d93c96c', 'Vyn5LhZ-j6ipZeBOQPT_SdyQ78aTt3B-hkn_OGB-9m4', 'automatic', '33947bbd-38fd-4ea4-b9fc-f253caae1e7f', 'Tía Chela', '2027-01-07 23:41:43.771+00', NULL, '2027-01-08 00:41:43.819+00', false, false);
INSERT INTO public.share_links VALUES ('a8e2b3d4-7df1-4972-8d96-132818bd2618', '3275d1da-5276-4185-a2f4-b2099b6efad4', 'qB1-WjOCkFEhIXjN_4Y8HvjAwDWzUq9d_m-_nlws5b0', 'automatic', '33947bbd-38fd-4ea4-b9fc-f253caae1e7f', 'Tía Chela', '2027-01-07 23:41:44.133+00', NULL, '2027-01-08 00:41:44.182+00', false, false);
INSERT INTO public.share_links VALUES ('060b060e-2e91-4c0a-a5ea-dc13cd6ae882', '6e9b134b-ea8f-4396-a779-ffc3fd5bd8c5', '7AGet6PT8P-8Ur6bRb7yAQvNur6Na4Aux-Qdu34tfGo', 'automatic', '33947bbd-38fd-4ea4-b9fc-f253caae1e7f', 'Tía Chela', '2027-01-07 23:41:44.555+00', NULL, NULL, false, false);
INSERT INTO public.share_links VALUES ('cf46b1bb-55c7-4b3b-9d37-2a492da9997d', '6e9b134b-ea8f-4396-a779-ffc3fd5bd8c5', 'XCIfap8ZSvdvcC0QOh3W-n_99J5K3D-Rr4Z1BuYknr0', 'app', NULL, NULL, '2027-01-07 23:41:44.63+00', '2027-01-07 23:41:44.636+00', NULL, false, false);
INSERT INTO public.share_links VALUES ('a949a8ca-6335-4198-8e87-b5afde21437e', '6e9b134b-ea8f-4396-a779-ffc3fd5bd8c5', 'j5Djs3QtLxzDOUtCPCGToD1oGQqMIZmW50GYk2DmWWg', 'emergency', '33947bbd-38fd-4ea4-b9fc-f253caae1e7f', 'Tía Chela', '2027-01-07 23:41:44.663+00', NULL, NULL, false, false);
INSERT INTO public.sign_in_codes VALUES ('tN6qXO1AFx6vEhUUvfZek8PoJDOOC4OtcIlbjyhG32U', 'Sdry7nfG0cMAhEjbj1FrG8RrTbuqL5HjU4ubdB3ok4g', 0, '2027-01-07 23:46:45.081+00');
INSERT INTO public.street_spots VALUES ('b58c2815c3564901', '(-99.13,19.4)');
INSERT INTO public.support_tickets OVERRIDING SYSTEM VALUE VALUES ('4e98a837-0a9e-4786-ab4e-80bc1e767f4b', 1, 'c3a8fd42-efbf-4728-8809-bda53537f337', 'c461d9e7-bce4-409a-8420-f185920221af', 'lost_item', 'Olvidé mi paraguas', 'open', false, '2027-01-07 23:41:44.701+00', '2027-01-07 23:41:45.218+00');
INSERT INTO public.ticket_replies OVERRIDING SYSTEM VALUE VALUES ('17452c88-5a0f-4df9-a61d-4767f19b9137', 1, '4e98a837-0a9e-4786-ab4e-80bc1e767f4b', 'passenger', 'Es morado', '2027-01-07 23:41:44.721+00');
INSERT INTO public.ticket_replies OVERRIDING SYSTEM VALUE VALUES ('d57eff66-4eb7-4576-8afa-2cafda8ad4f0', 2, '4e98a837-0a9e-4786-ab4e-80bc1e767f4b', 'passenger', 'Tiene mango de madera', '2027-01-07 23:41:45.218+00');
INSERT INTO public.trail_points VALUES ('6e9b134b-ea8f-4396-a779-ffc3fd5bd8c5', '2027-01-07 23:41:44.61+00', 19.4184, -99.1601, 0);
INSERT INTO public.trip_events VALUES ('c461d9e7-bce4-409a-8420-f185920221af', 1, 'requested', 'passenger', NULL, NULL, '2027-01-07 23:41:42.839+00');
INSERT INTO public.trip_events VALUES ('c461d9e7-bce4-409a-8420-f185920221af', 2, 'searching', 'passenger', NULL, NULL, '2027-01-07 23:41:42.848+00');
INSERT INTO public.trip_events VALUES ('c461d9e7-bce4-409a-8420-f185920221af', 3, 'driver_assigned', 'driver', '130e8e0b-f713-441a-8f6c-7b24937f09c8', NULL, '2027-01-07 23:41:42.979+00');
INSERT INTO public.trip_events VALUES ('c461d9e7-bce4-409a-8420-f185920221af', 5, 'driver_arrived', 'driver', '130e8e0b-f713-441a-8f6c-7b24937f09c8', NULL, '2027-01-07 23:41:43.024+00');
INSERT INTO public.trip_events VALUES ('c461d9e7-bce4-409a-8420-f185920221af', 6, 'in_progress', 'driver', '130e8e0b-f713-441a-8f6c-7b24937f09c8', NULL, '2027-01-07 23:41:43.05+00');
INSERT INTO public.trip_events VALUES ('c461d9e7-bce4-409a-8420-f185920221af', 7, 'completed', 'driver', '130e8e0b-f713-441a-8f6c-7b24937f09c8', NULL, '2027-01-07 23:41:43.069+00');
INSERT INTO public.trip_events VALUES ('c7848bfa-9977-4ac3-a734-40dff22d6df1', 1, 'requested', 'passenger', NULL, NULL, '2027-01-07 23:41:43.358+00');
INSERT INTO public.trip_events VALUES ('c7848bfa-9977-4ac3-a734-40dff22d6df1', 2, 'searching', 'passenger', NULL, NULL, '2027-01-07 23:41:43.364+00');
INSERT INTO public.trip_events VALUES ('c7848bfa-9977-4ac3-a734-40dff22d6df1', 3, 'driver_assigned', 'driver', '130e8e0b-f713-441a-8f6c-7b24937f09c8', NULL, '2027-01-07 23:41:43.434+00');
INSERT INTO public.trip_events VALUES ('c7848bfa-9977-4ac3-a734-40dff22d6df1', 5, 'driver_arrived', 'driver', '130e8e0b-f713-441a-8f6c-7b24937f09c8', NULL, '2027-01-07 23:41:43.48+00');
INSERT INTO public.trip_events VALUES ('c7848bfa-9977-4ac3-a734-40dff22d6df1', 6, 'in_progress', 'driver', '130e8e0b-f713-441a-8f6c-7b24937f09c8', NULL, '2027-01-07 23:41:43.496+00');
INSERT INTO public.trip_events VALUES ('c7848bfa-9977-4ac3-a734-40dff22d6df1', 7, 'completed', 'driver', '130e8e0b-f713-441a-8f6c-7b24937f09c8', NULL, '2027-01-07 23:41:43.509+00');
INSERT INTO public.trip_events VALUES ('37d0d0ee-134e-4997-bf71-24434d93c96c', 1, 'requested', 'passenger', NULL, NULL, '2027-01-07 23:41:43.701+00');
INSERT INTO public.trip_events VALUES ('37d0d0ee-134e-4997-bf71-24434d93c96c', 2, 'searching', 'passenger', NULL, NULL, '2027-01-07 23:41:43.704+00');
INSERT INTO public.trip_events VALUES ('37d0d0ee-134e-4997-bf71-24434d93c96c', 3, 'driver_assigned', 'driver', '130e8e0b-f713-441a-8f6c-7b24937f09c8', NULL, '2027-01-07 23:41:43.762+00');
INSERT INTO public.trip_events VALUES ('37d0d0ee-134e-4997-bf71-24434d93c96c', 5, 'driver_arrived', 'driver', '130e8e0b-f713-441a-8f6c-7b24937f09c8', NULL, '2027-01-07 23:41:43.79+00');
INSERT INTO public.trip_events VALUES ('37d0d0ee-134e-4997-bf71-24434d93c96c', 6, 'in_progress', 'driver', '130e8e0b-f713-441a-8f6c-7b24937f09c8', NULL, '2027-01-07 23:41:43.807+00');
INSERT INTO public.trip_events VALUES ('37d0d0ee-134e-4997-bf71-24434d93c96c', 7, 'completed', 'driver', '130e8e0b-f713-441a-8f6c-7b24937f09c8', NULL, '2027-01-07 23:41:43.819+00');
INSERT INTO public.trip_events VALUES ('3275d1da-5276-4185-a2f4-b2099b6efad4', 1, 'requested', 'passenger', NULL, NULL, '2027-01-07 23:41:44.048+00');
INSERT INTO public.trip_events VALUES ('3275d1da-5276-4185-a2f4-b2099b6efad4', 2, 'searching', 'passenger', NULL, NULL, '2027-01-07 23:41:44.053+00');
INSERT INTO public.trip_events VALUES ('3275d1da-5276-4185-a2f4-b2099b6efad4', 3, 'driver_assigned', 'driver', '130e8e0b-f713-441a-8f6c-7b24937f09c8', NULL, '2027-01-07 23:41:44.122+00');
INSERT INTO public.trip_events VALUES ('3275d1da-5276-4185-a2f4-b2099b6efad4', 5, 'driver_arrived', 'driver', '130e8e0b-f713-441a-8f6c-7b24937f09c8', NULL, '2027-01-07 23:41:44.153+00');
INSERT INTO public.trip_events VALUES ('3275d1da-5276-4185-a2f4-b2099b6efad4', 6, 'in_progress', 'driver', '130e8e0b-f713-441a-8f6c-7b24937f09c8', NULL, '2027-01-07 23:41:44.169+00');
INSERT INTO public.trip_events VALUES ('3275d1da-5276-4185-a2f4-b2099b6efad4', 7, 'completed', 'driver', '130e8e0b-f713-441a-8f6c-7b24937f09c8', NULL, '2027-01-07 23:41:44.182+00');
INSERT INTO public.trip_events VALUES ('986d7fc0-eb63-41ba-ab41-dd5e826ae8fc', 1, 'scheduled', 'passenger', NULL, NULL, '2027-01-07 23:41:44.42+00');
INSERT INTO public.trip_events VALUES ('6e9b134b-ea8f-4396-a779-ffc3fd5bd8c5', 1, 'requested', 'passenger', NULL, NULL, '2027-01-07 23:41:44.477+00');
INSERT INTO public.trip_events VALUES ('6e9b134b-ea8f-4396-a779-ffc3fd5bd8c5', 2, 'searching', 'passenger', NULL, NULL, '2027-01-07 23:41:44.481+00');
INSERT INTO public.trip_events VALUES ('6e9b134b-ea8f-4396-a779-ffc3fd5bd8c5', 3, 'driver_assigned', 'driver', '130e8e0b-f713-441a-8f6c-7b24937f09c8', NULL, '2027-01-07 23:41:44.546+00');
INSERT INTO public.trip_events VALUES ('6e9b134b-ea8f-4396-a779-ffc3fd5bd8c5', 5, 'driver_arrived', 'driver', '130e8e0b-f713-441a-8f6c-7b24937f09c8', NULL, '2027-01-07 23:41:44.575+00');
INSERT INTO public.trip_events VALUES ('0627adb2-a6da-4338-93fd-21b85864e7e8', 1, 'requested', 'passenger', NULL, NULL, '2027-01-07 23:41:45.169+00');
INSERT INTO public.trip_events VALUES ('0627adb2-a6da-4338-93fd-21b85864e7e8', 2, 'searching', 'passenger', NULL, NULL, '2027-01-07 23:41:45.173+00');
INSERT INTO public.trip_totals VALUES ('c3a8fd42-efbf-4728-8809-bda53537f337', 4, 3.052);
INSERT INTO public.trips OVERRIDING SYSTEM VALUE VALUES ('c461d9e7-bce4-409a-8420-f185920221af', 1, '35f00445-57b0-4d58-bf7c-50ebde336312', 'c3a8fd42-efbf-4728-8809-bda53537f337', 'c47a6ab7-6e7a-4146-be3e-5d4198fef561', '274c4c22-f36b-4b2f-ab2d-4f8cf0138d37', '{"code": "car", "label": "Auto", "seats": 4}', '{"lat": 19.4184, "lng": -99.1601, "address": "Orizaba y Álvaro Obregón"}', '{"lat": 19.4346, "lng": -99.1413, "address": "Palacio de Bellas Artes"}', NULL, -360, '_qe`d@fagc|D|MvcAzMxcA|MvcA|MvcAox@dM}TjDqf@uHug@}H_WaHa\_J}c@_M_aA}WcL_Dua@cLJWl@sHm@sHeCsGmE}EcGkCaHq@uEb@kALcGjCmE|EaAdCMGqi@gV}SmJo~@wa@gDyAgy@{^o^eP__@oPwx@q^yDeBm~@ua@mSeJeh@oUWs@uXgv@oCuHeTol@mM_^}CuIiEqLiWis@k@}AuGsQjCkAlE{EdCuGXsDR_Cm@sHeCsGsB{ByAaBkBy@wCqAaHq@_Hp@wB~@}Owc@cDcJcLk[gFyNwVkr@y@}BmAkDaV}p@wOgc@_Zoy@xK{mAzNg`BxCw\~IqbAzNi`BxNg`BrEwg@', 4237, 825, 330, '{"perKm": 620, "perMin": 210, "minFare": 4500, "baseFare": 1500}', 7000, 0.763, 'completed', 9, NULL, NULL, '7acfe349-9a42-4cef-849d-d7519abfd852', '{"kind": "card", "label": "Visa", "last4": "4242"}', 'captured', '130e8e0b-f713-441a-8f6c-7b24937f09c8', '{"id": "130e8e0b-f713-441a-8f6c-7b24937f09c8", "name": "Rocío Hernández", "plate": "A12-BCD", "rating": 4.9, "photoUrl": "http://localhost:39683/dev/portraits/00000000-0000-4000-8000-000000000000.svg", "vehicleMake": "Nissan Versa", "vehicleColor": "gris", "vehicleTypeId": "274c4c22-f36b-4b2f-ab2d-4f8cf0138d37"}', '{"polyline": "_qe`d@fagc|D|MvcAzMxcA|MvcA|MvcAox@dM}TjDqf@uHug@}H_WaHa\\_J}c@_M_aA}WcL_Dua@cLJWl@sHm@sHeCsGmE}EcGkCaHq@uEb@kALcGjCmE|EaAdCMGqi@gV}SmJo~@wa@gDyAgy@{^o^eP__@oPwx@q^yDeBm~@ua@mSeJeh@oUWs@uXgv@oCuHeTol@mM_^}CuIiEqLiWis@k@}AuGsQjCkAlE{EdCuGXsDR_Cm@sHeCsGsB{ByAaBkBy@wCqAaHq@_Hp@wB~@}Owc@cDcJcLk[gFyNwVkr@y@}BmAkDaV}p@wOgc@_Zoy@xK{mAzNg`BxCw\\~IqbAzNi`BxNg`BrEwg@", "distanceM": 4237, "durationS": 825}', 0, NULL, NULL, NULL, NULL, 2, 'Frenaba de golpe', NULL, 0, '2027-01-07 23:41:42.838+00', '2027-01-07 23:41:42.848+00', '2027-01-07 23:41:42.979+00', '2027-01-07 23:41:43.024+00', '2027-01-07 23:41:43.05+00', '2027-01-07 23:41:43.069+00', '2027-01-07 23:41:43.069+00', NULL, NULL, 0, '2027-01-07 23:41:43+00', NULL, NULL, NULL, NULL, NULL, NULL, '2027-01-07 23:46:43.081+00', '{"at": "2027-01-07T23:41:42.867Z", "lat": 19.4184, "lng": -99.1601, "heading": 0}');
INSERT INTO public.trips OVERRIDING SYSTEM VALUE VALUES ('986d7fc0-eb63-41ba-ab41-dd5e826ae8fc', 5, '176dbee9-ca67-4a61-9f85-f5d1044e793a', 'c3a8fd42-efbf-4728-8809-bda53537f337', 'c47a6ab7-6e7a-4146-be3e-5d4198fef561', '274c4c22-f36b-4b2f-ab2d-4f8cf0138d37', '{"code": "car", "label": "Auto", "seats": 4}', '{"lat": 19.4184, "lng": -99.1601, "address": "Orizaba y Álvaro Obregón"}', '{"lat": 19.4346, "lng": -99.1413, "address": "Palacio de Bellas Artes"}', '2027-01-08 23:41:44.372+00', -360, '_qe`d@fagc|D|MvcAzMxcA|MvcA|MvcAox@dM}TjDqf@uHug@}H_WaHa\_J}c@_M_aA}WcL_Dua@cLJWl@sHm@sHeCsGmE}EcGkCaHq@uEb@kALcGjCmE|EaAdCMGqi@gV}SmJo~@wa@gDyAgy@{^o^eP__@oPwx@q^yDeBm~@ua@mSeJeh@oUWs@uXgv@oCuHeTol@mM_^}CuIiEqLiWis@k@}AuGsQjCkAlE{EdCuGXsDR_Cm@sHeCsGsB{ByAaBkBy@wCqAaHq@_Hp@wB~@}Owc@cDcJcLk[gFyNwVkr@y@}BmAkDaV}p@wOgc@_Zoy@xK{mAzNg`BxCw\~IqbAzNi`BxNg`BrEwg@', 4237, 825, 330, '{"perKm": 620, "perMin": 210, "minFare": 4500, "baseFare": 1500}', 7000, 0.763, 'scheduled', 1, '2027-01-08 23:26:44.372+00', NULL, '7acfe349-9a42-4cef-849d-d7519abfd852', '{"kind": "card", "label": "Visa", "last4": "4242"}', 'authorized', NULL, NULL, NULL, 0, NULL, NULL, NULL, NULL, NULL, NULL, NULL, 0, '2027-01-07 23:41:44.42+00', NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, 0, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL);
INSERT INTO public.trips OVERRIDING SYSTEM VALUE VALUES ('6e9b134b-ea8f-4396-a779-ffc3fd5bd8c5', 6, '669eddbb-9a89-476c-a939-66b801fbc3a9', 'c3a8fd42-efbf-4728-8809-bda53537f337', 'c47a6ab7-6e7a-4146-be3e-5d4198fef561', '274c4c22-f36b-4b2f-ab2d-4f8cf0138d37', '{"code": "car", "label": "Auto", "seats": 4}', '{"lat": 19.4184, "lng": -99.1601, "address": "Orizaba y Álvaro Obregón"}', '{"lat": 19.4346, "lng": -99.1413, "address": "Palacio de Bellas Artes"}', NULL, -360, '_qe`d@fagc|D|MvcAzMxcA|MvcA|MvcAox@dM}TjDqf@uHug@}H_WaHa\_J}c@_M_aA}WcL_Dua@cLJWl@sHm@sHeCsGmE}EcGkCaHq@uEb@kALcGjCmE|EaAdCMGqi@gV}SmJo~@wa@gDyAgy@{^o^eP__@oPwx@q^yDeBm~@ua@mSeJeh@oUWs@uXgv@oCuHeTol@mM_^}CuIiEqLiWis@k@}AuGsQjCkAlE{EdCuGXsDR_Cm@sHeCsGsB{ByAaBkBy@wCqAaHq@_Hp@wB~@}Owc@cDcJcLk[gFyNwVkr@y@}BmAkDaV}p@wOgc@_Zoy@xK{mAzNg`BxCw\~IqbAzNi`BxNg`BrEwg@', 4237, 825, 330, '{"perKm": 620, "perMin": 210, "minFare": 4500, "baseFare": 1500}', 7000, 0.763, 'driver_arrived', 7, NULL, NULL, '7acfe349-9a42-4cef-849d-d7519abfd852', '{"kind": "card", "label": "Visa", "last4": "4242"}', 'authorized', '130e8e0b-f713-441a-8f6c-7b24937f09c8', '{"id": "130e8e0b-f713-441a-8f6c-7b24937f09c8", "name": "Rocío Hernández", "plate": "A12-BCD", "rating": 4.9, "photoUrl": "http://localhost:39683/dev/portraits/00000000-0000-4000-8000-000000000000.svg", "vehicleMake": "Nissan Versa", "vehicleColor": "gris", "vehicleTypeId": "274c4c22-f36b-4b2f-ab2d-4f8cf0138d37"}', '{"polyline": "_qe`d@fagc|D??", "distanceM": 0, "durationS": 0}', 0, NULL, NULL, NULL, NULL, NULL, NULL, NULL, 0, '2027-01-07 23:41:44.477+00', '2027-01-07 23:41:44.481+00', '2027-01-07 23:41:44.546+00', '2027-01-07 23:41:44.575+00', NULL, NULL, NULL, NULL, NULL, 0, '2027-01-07 23:41:44.559+00', NULL, NULL, NULL, NULL, '2027-01-07 23:41:44.652+00', NULL, NULL, NULL);
INSERT INTO public.trips OVERRIDING SYSTEM VALUE VALUES ('c7848bfa-9977-4ac3-a734-40dff22d6df1', 2, '011bfa35-bb82-48d5-9cc8-a36ceaca51e8', 'c3a8fd42-efbf-4728-8809-bda53537f337', 'c47a6ab7-6e7a-4146-be3e-5d4198fef561', '274c4c22-f36b-4b2f-ab2d-4f8cf0138d37', '{"code": "car", "label": "Auto", "seats": 4}', '{"lat": 19.4184, "lng": -99.1601, "address": "Orizaba y Álvaro Obregón"}', '{"lat": 19.4346, "lng": -99.1413, "address": "Palacio de Bellas Artes"}', NULL, -360, '_qe`d@fagc|D|MvcAzMxcA|MvcA|MvcAox@dM}TjDqf@uHug@}H_WaHa\_J}c@_M_aA}WcL_Dua@cLJWl@sHm@sHeCsGmE}EcGkCaHq@uEb@kALcGjCmE|EaAdCMGqi@gV}SmJo~@wa@gDyAgy@{^o^eP__@oPwx@q^yDeBm~@ua@mSeJeh@oUWs@uXgv@oCuHeTol@mM_^}CuIiEqLiWis@k@}AuGsQjCkAlE{EdCuGXsDR_Cm@sHeCsGsB{ByAaBkBy@wCqAaHq@_Hp@wB~@}Owc@cDcJcLk[gFyNwVkr@y@}BmAkDaV}p@wOgc@_Zoy@xK{mAzNg`BxCw\~IqbAzNi`BxNg`BrEwg@', 4237, 825, 330, '{"perKm": 620, "perMin": 210, "minFare": 4500, "baseFare": 1500}', 7000, 0.763, 'completed', 7, NULL, NULL, 'b233ed61-07b0-4812-9c64-2acf776aa3eb', '{"kind": "corporate", "label": "Textiles Maguey", "last4": null}', 'billed_to_company', '130e8e0b-f713-441a-8f6c-7b24937f09c8', '{"id": "130e8e0b-f713-441a-8f6c-7b24937f09c8", "name": "Rocío Hernández", "plate": "A12-BCD", "rating": 4.9, "photoUrl": "http://localhost:39683/dev/portraits/00000000-0000-4000-8000-000000000000.svg", "vehicleMake": "Nissan Versa", "vehicleColor": "gris", "vehicleTypeId": "274c4c22-f36b-4b2f-ab2d-4f8cf0138d37"}', '{"polyline": "_qe`d@fagc|D|MvcAzMxcA|MvcA|MvcAox@dM}TjDqf@uHug@}H_WaHa\\_J}c@_M_aA}WcL_Dua@cLJWl@sHm@sHeCsGmE}EcGkCaHq@uEb@kALcGjCmE|EaAdCMGqi@gV}SmJo~@wa@gDyAgy@{^o^eP__@oPwx@q^yDeBm~@ua@mSeJeh@oUWs@uXgv@oCuHeTol@mM_^}CuIiEqLiWis@k@}AuGsQjCkAlE{EdCuGXsDR_Cm@sHeCsGsB{ByAaBkBy@wCqAaHq@_Hp@wB~@}Owc@cDcJcLk[gFyNwVkr@y@}BmAkDaV}p@wOgc@_Zoy@xK{mAzNg`BxCw\\~IqbAzNi`BxNg`BrEwg@", "distanceM": 4237, "durationS": 825}', 0, NULL, NULL, NULL, NULL, NULL, NULL, NULL, 0, '2027-01-07 23:41:43.358+00', '2027-01-07 23:41:43.364+00', '2027-01-07 23:41:43.434+00', '2027-01-07 23:41:43.48+00', '2027-01-07 23:41:43.496+00', '2027-01-07 23:41:43.509+00', '2027-01-07 23:41:43.509+00', NULL, NULL, 0, '2027-01-07 23:41:43.452+00', NULL, NULL, NULL, NULL, NULL, NULL, '2027-01-07 23:46:43.522+00', '{"at": "2027-01-07T23:41:43.376Z", "lat": 19.4184, "lng": -99.1601, "heading": 0}');
INSERT INTO public.trips OVERRIDING SYSTEM VALUE VALUES ('37d0d0ee-134e-4997-bf71-24434d93c96c', 3, 'd1c8b21e-ca26-4f4a-b1f8-1a7c98f346a9', 'c3a8fd42-efbf-4728-8809-bda53537f337', 'c47a6ab7-6e7a-4146-be3e-5d4198fef561', '274c4c22-f36b-4b2f-ab2d-4f8cf0138d37', '{"code": "car", "label": "Auto", "seats": 4}', '{"lat": 19.4184, "lng": -99.1601, "address": "Orizaba y Álvaro Obregón"}', '{"lat": 19.4346, "lng": -99.1413, "address": "Palacio de Bellas Artes"}', NULL, -360, '_qe`d@fagc|D|MvcAzMxcA|MvcA|MvcAox@dM}TjDqf@uHug@}H_WaHa\_J}c@_M_aA}WcL_Dua@cLJWl@sHm@sHeCsGmE}EcGkCaHq@uEb@kALcGjCmE|EaAdCMGqi@gV}SmJo~@wa@gDyAgy@{^o^eP__@oPwx@q^yDeBm~@ua@mSeJeh@oUWs@uXgv@oCuHeTol@mM_^}CuIiEqLiWis@k@}AuGsQjCkAlE{EdCuGXsDR_Cm@sHeCsGsB{ByAaBkBy@wCqAaHq@_Hp@wB~@}Owc@cDcJcLk[gFyNwVkr@y@}BmAkDaV}p@wOgc@_Zoy@xK{mAzNg`BxCw\~IqbAzNi`BxNg`BrEwg@', 4237, 825, 330, '{"perKm": 620, "perMin": 210, "minFare": 4500, "baseFare": 1500}', 7000, 0.763, 'completed', 7, NULL, NULL, '276b0167-c547-4703-b897-0dfedb29b0d4', '{"kind": "transfer", "label": "Transferencia", "last4": null}', 'awaiting_transfer', '130e8e0b-f713-441a-8f6c-7b24937f09c8', '{"id": "130e8e0b-f713-441a-8f6c-7b24937f09c8", "name": "Rocío Hernández", "plate": "A12-BCD", "rating": 4.9, "photoUrl": "http://localhost:39683/dev/portraits/00000000-0000-4000-8000-000000000000.svg", "vehicleMake": "Nissan Versa", "vehicleColor": "gris", "vehicleTypeId": "274c4c22-f36b-4b2f-ab2d-4f8cf0138d37"}', '{"polyline": "_qe`d@fagc|D|MvcAzMxcA|MvcA|MvcAox@dM}TjDqf@uHug@}H_WaHa\\_J}c@_M_aA}WcL_Dua@cLJWl@sHm@sHeCsGmE}EcGkCaHq@uEb@kALcGjCmE|EaAdCMGqi@gV}SmJo~@wa@gDyAgy@{^o^eP__@oPwx@q^yDeBm~@ua@mSeJeh@oUWs@uXgv@oCuHeTol@mM_^}CuIiEqLiWis@k@}AuGsQjCkAlE{EdCuGXsDR_Cm@sHeCsGsB{ByAaBkBy@wCqAaHq@_Hp@wB~@}Owc@cDcJcLk[gFyNwVkr@y@}BmAkDaV}p@wOgc@_Zoy@xK{mAzNg`BxCw\\~IqbAzNi`BxNg`BrEwg@", "distanceM": 4237, "durationS": 825}', 0, NULL, NULL, NULL, NULL, NULL, NULL, NULL, 0, '2027-01-07 23:41:43.701+00', '2027-01-07 23:41:43.704+00', '2027-01-07 23:41:43.762+00', '2027-01-07 23:41:43.79+00', '2027-01-07 23:41:43.807+00', '2027-01-07 23:41:43.819+00', '2027-01-07 23:41:43.819+00', NULL, NULL, 0, '2027-01-07 23:41:43.774+00', NULL, NULL, NULL, NULL, NULL, NULL, '2027-01-07 23:46:43.833+00', '{"at": "2027-01-07T23:41:43.713Z", "lat": 19.4184, "lng": -99.1601, "heading": 0}');
INSERT INTO public.trips OVERRIDING SYSTEM VALUE VALUES ('0627adb2-a6da-4338-93fd-21b85864e7e8', 7, 'e6272a7d-212e-4d53-9d99-5afcd95e6df9', '064aaef0-b5b7-45f5-b022-2ed8e8e634a6', 'c47a6ab7-6e7a-4146-be3e-5d4198fef561', '08689d0e-a034-4585-bbd4-a13e74d1273a', '{"code": "parcel", "label": "Paquetería", "seats": 0}', '{"lat": 19.4184, "lng": -99.1601, "address": "Orizaba y Álvaro Obregón"}', '{"lat": 19.4346, "lng": -99.1413, "address": "Palacio de Bellas Artes"}', NULL, -360, '_qe`d@fagc|D|MvcAzMxcA|MvcA|MvcAox@dM}TjDqf@uHug@}H_WaHa\_J}c@_M_aA}WcL_Dua@cLJWl@sHm@sHeCsGmE}EcGkCaHq@uEb@kALcGjCmE|EaAdCMGqi@gV}SmJo~@wa@gDyAgy@{^o^eP__@oPwx@q^yDeBm~@ua@mSeJeh@oUWs@uXgv@oCuHeTol@mM_^}CuIiEqLiWis@k@}AuGsQjCkAlE{EdCuGXsDR_Cm@sHeCsGsB{ByAaBkBy@wCqAaHq@_Hp@wB~@}Owc@cDcJcLk[gFyNwVkr@y@}BmAkDaV}p@wOgc@_Zoy@xK{mAzNg`BxCw\~IqbAzNi`BxNg`BrEwg@', 4237, 825, 330, '{"perKm": 560, "perMin": 170, "minFare": 4000, "baseFare": 1200}', 5900, 0.763, 'searching', 2, '2027-01-07 23:44:45.173+00', '2027-01-07 23:42:00.185+00', '8d7736e5-965f-4560-aa57-18c7f9db5d11', '{"kind": "cash", "label": "Efectivo", "last4": null}', 'pending', NULL, NULL, NULL, 0, NULL, 'Doña Mari', '+525528749102', 'Frágil', NULL, NULL, NULL, 0, '2027-01-07 23:41:45.168+00', '2027-01-07 23:41:45.173+00', NULL, NULL, NULL, NULL, NULL, NULL, NULL, 0, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL);
INSERT INTO public.trips OVERRIDING SYSTEM VALUE VALUES ('3275d1da-5276-4185-a2f4-b2099b6efad4', 4, '1dc247fb-cdd3-45c5-9412-e78e2863856b', 'c3a8fd42-efbf-4728-8809-bda53537f337', 'c47a6ab7-6e7a-4146-be3e-5d4198fef561', '274c4c22-f36b-4b2f-ab2d-4f8cf0138d37', '{"code": "car", "label": "Auto", "seats": 4}', '{"lat": 19.4184, "lng": -99.1601, "address": "Orizaba y Álvaro Obregón"}', '{"lat": 19.4346, "lng": -99.1413, "address": "Palacio de Bellas Artes"}', NULL, -360, '_qe`d@fagc|D|MvcAzMxcA|MvcA|MvcAox@dM}TjDqf@uHug@}H_WaHa\_J}c@_M_aA}WcL_Dua@cLJWl@sHm@sHeCsGmE}EcGkCaHq@uEb@kALcGjCmE|EaAdCMGqi@gV}SmJo~@wa@gDyAgy@{^o^eP__@oPwx@q^yDeBm~@ua@mSeJeh@oUWs@uXgv@oCuHeTol@mM_^}CuIiEqLiWis@k@}AuGsQjCkAlE{EdCuGXsDR_Cm@sHeCsGsB{ByAaBkBy@wCqAaHq@_Hp@wB~@}Owc@cDcJcLk[gFyNwVkr@y@}BmAkDaV}p@wOgc@_Zoy@xK{mAzNg`BxCw\~IqbAzNi`BxNg`BrEwg@', 4237, 825, 330, '{"perKm": 620, "perMin": 210, "minFare": 4500, "baseFare": 1500}', 7000, 0.763, 'completed', 9, NULL, NULL, 'f9df9f39-0807-4e56-aca6-213aaaef618c', '{"kind": "card", "label": "Visa", "last4": "0341"}', 'failed', '130e8e0b-f713-441a-8f6c-7b24937f09c8', '{"id": "130e8e0b-f713-441a-8f6c-7b24937f09c8", "name": "Rocío Hernández", "plate": "A12-BCD", "rating": 4.9, "photoUrl": "http://localhost:39683/dev/portraits/00000000-0000-4000-8000-000000000000.svg", "vehicleMake": "Nissan Versa", "vehicleColor": "gris", "vehicleTypeId": "274c4c22-f36b-4b2f-ab2d-4f8cf0138d37"}', '{"polyline": "_qe`d@fagc|D|MvcAzMxcA|MvcA|MvcAox@dM}TjDqf@uHug@}H_WaHa\\_J}c@_M_aA}WcL_Dua@cLJWl@sHm@sHeCsGmE}EcGkCaHq@uEb@kALcGjCmE|EaAdCMGqi@gV}SmJo~@wa@gDyAgy@{^o^eP__@oPwx@q^yDeBm~@ua@mSeJeh@oUWs@uXgv@oCuHeTol@mM_^}CuIiEqLiWis@k@}AuGsQjCkAlE{EdCuGXsDR_Cm@sHeCsGsB{ByAaBkBy@wCqAaHq@_Hp@wB~@}Owc@cDcJcLk[gFyNwVkr@y@}BmAkDaV}p@wOgc@_Zoy@xK{mAzNg`BxCw\\~IqbAzNi`BxNg`BrEwg@", "distanceM": 4237, "durationS": 825}', 0, NULL, NULL, NULL, NULL, NULL, NULL, NULL, 0, '2027-01-07 23:41:44.047+00', '2027-01-07 23:41:44.053+00', '2027-01-07 23:41:44.122+00', '2027-01-07 23:41:44.153+00', '2027-01-07 23:41:44.169+00', '2027-01-07 23:41:44.182+00', '2027-01-07 23:41:44.182+00', NULL, NULL, 0, '2027-01-07 23:41:44.139+00', NULL, NULL, NULL, NULL, NULL, NULL, '2027-01-07 23:46:44.19+00', '{"at": "2027-01-07T23:41:44.067Z", "lat": 19.4184, "lng": -99.1601, "heading": 0}');
INSERT INTO public.users VALUES ('3bacd7e4-f2b4-4c5d-9968-d518a854cd49', '+525550000001', 'Ana Torres', NULL, 'ae223a8d-0f30-4224-a327-7d8c91211209', NULL, 'es', NULL, NULL, '2027-01-07 23:41:42.42+00', NULL);
INSERT INTO public.users VALUES ('8a2c54ac-6b03-43cb-a008-4712f377e499', '+525550000003', 'Marta Ríos', NULL, 'f0508633-c762-4ea5-9850-92d0aa95b3df', NULL, 'es', 'abcb98a5-6ea3-4c92-bb24-defd03f6bd05', NULL, '2027-01-07 23:41:42.434+00', NULL);
INSERT INTO public.users VALUES ('c3a8fd42-efbf-4728-8809-bda53537f337', '+525549221439', 'Ana Zúñiga', 'ana@ohtli.example', 'faac312d-29d5-4787-9b7a-c35880237182', NULL, 'en', '452d1dfc-a57e-485a-9e06-5d844dd5ccd5', 'z1mrdQvUnTKBPmCBDyEyWNluW_GnO3bWNzSlHunCz14', '2027-01-07 23:41:42.545+00', NULL);
INSERT INTO public.users VALUES ('064aaef0-b5b7-45f5-b022-2ed8e8e634a6', '+525527018686', 'Beto Lara', NULL, '8d7736e5-965f-4560-aa57-18c7f9db5d11', NULL, 'en', NULL, 'lYfBbNTNCw9JPLUkOw7vR2iGRZXA6kaFvPkwyn1N_yI', '2027-01-07 23:41:45.13+00', NULL);
INSERT INTO public.vehicle_types OVERRIDING SYSTEM VALUE VALUES ('274c4c22-f36b-4b2f-ab2d-4f8cf0138d37', 'c47a6ab7-6e7a-4146-be3e-5d4198fef561', 'car', 'Auto', 4, 1500, 620, 210, 4500, 0.18, true, 1);
INSERT INTO public.vehicle_types OVERRIDING SYSTEM VALUE VALUES ('a0749bae-1309-4da8-b0ec-7b5375f98bc3', 'c47a6ab7-6e7a-4146-be3e-5d4198fef561', 'van', 'Van', 6, 2500, 1000, 330, 7500, 0.25, true, 2);
INSERT INTO public.vehicle_types OVERRIDING SYSTEM VALUE VALUES ('0489914a-2c40-4e00-843f-f1709ef0d89d', 'c47a6ab7-6e7a-4146-be3e-5d4198fef561', 'foreigner', 'Turista', 4, 3000, 850, 300, 8000, 0.18, true, 3);
INSERT INTO public.vehicle_types OVERRIDING SYSTEM VALUE VALUES ('08689d0e-a034-4585-bbd4-a13e74d1273a', 'c47a6ab7-6e7a-4146-be3e-5d4198fef561', 'parcel', 'Paquetería', 0, 1200, 560, 170, 4000, 0.18, true, 4);
INSERT INTO public.vehicle_types OVERRIDING SYSTEM VALUE VALUES ('bb7670b6-964c-4b31-b593-4e88956d5fdf', '0de4f791-534b-489b-aabd-0b396f0f10bf', 'car', 'Auto', 4, 1200, 540, 190, 3800, 0.18, true, 5);
INSERT INTO public.vehicle_types OVERRIDING SYSTEM VALUE VALUES ('3a74db10-4497-4ca9-a8b9-3b47bb492dcb', '0de4f791-534b-489b-aabd-0b396f0f10bf', 'executive', 'Ejecutivo', 4, 2800, 950, 320, 8000, 0.22, true, 6);
INSERT INTO public.vehicle_types OVERRIDING SYSTEM VALUE VALUES ('1a757189-01ea-446f-8853-948e8fd3d491', '0de4f791-534b-489b-aabd-0b396f0f10bf', 'van', 'Van', 6, 2200, 900, 300, 7000, 0.25, false, 7);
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
CREATE INDEX drivers_search_key_id_idx ON public.drivers USING btree (public.search_key(name), id);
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
CREATE INDEX offers_driver_id_trip_id_idx ON public.offers USING btree (driver_id, trip_id) WHERE (status = 'accepted'::text);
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
CREATE INDEX safety_alerts_raised_at_id_idx ON public.safety_alerts USING btree (raised_at, id);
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
