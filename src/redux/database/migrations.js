// Migration N takes the database from version N − 1 to N. A released migration never changes,
// so its limits are spelled out here and not taken from the model.

const ITEM_COLUMNS = `
  id TEXT PRIMARY KEY NOT NULL,
  name TEXT NOT NULL CHECK (name <> ''),
  notes TEXT,
  archived INTEGER NOT NULL CHECK (archived IN (0, 1)),
  createdAt TEXT NOT NULL,
  updatedAt TEXT NOT NULL`;

export const MIGRATIONS = [
  `
  CREATE TABLE beans (${ITEM_COLUMNS},
    roaster TEXT,
    origin TEXT,
    process TEXT,
    roastLevel TEXT CHECK (roastLevel IN ('light', 'medium', 'dark', 'other')),
    roastDate TEXT,
    bagWeightG REAL CHECK (bagWeightG BETWEEN 0 AND 100000),
    previousBagId TEXT REFERENCES beans ON DELETE SET NULL DEFERRABLE INITIALLY DEFERRED,
    searchText TEXT NOT NULL
  ) STRICT;
  CREATE INDEX beans_by_previous_bag ON beans (previousBagId) WHERE previousBagId IS NOT NULL;

  CREATE TABLE machines (${ITEM_COLUMNS}, model TEXT) STRICT;
  CREATE TABLE grinders (${ITEM_COLUMNS}, model TEXT) STRICT;
  CREATE TABLE baskets (${ITEM_COLUMNS}, model TEXT, nominalDoseG REAL CHECK (nominalDoseG BETWEEN 0 AND 200)) STRICT;

  CREATE TABLE shots (
    serial INTEGER PRIMARY KEY,
    doseG REAL CHECK (doseG BETWEEN 0 AND 200),
    yieldG REAL CHECK (yieldG BETWEEN 0 AND 200),
    timeS REAL CHECK (timeS BETWEEN 0 AND 300),
    sweetness INTEGER CHECK (sweetness BETWEEN 1 AND 5),
    acidity INTEGER CHECK (acidity BETWEEN 1 AND 5),
    bitterness INTEGER CHECK (bitterness BETWEEN 1 AND 5),
    body INTEGER CHECK (body BETWEEN 1 AND 5),
    overall INTEGER CHECK (overall BETWEEN 1 AND 5),
    id TEXT NOT NULL UNIQUE,
    beanId TEXT NOT NULL REFERENCES beans,
    machineId TEXT REFERENCES machines,
    grinderId TEXT REFERENCES grinders,
    basketId TEXT REFERENCES baskets,
    pulledAt TEXT NOT NULL,
    utcOffsetMinutes INTEGER CHECK (utcOffsetMinutes BETWEEN -1080 AND 1080),
    localDay TEXT GENERATED ALWAYS AS (date(pulledAt, utcOffsetMinutes || ' minutes')) STORED,
    grindSetting TEXT,
    tempC REAL CHECK (tempC BETWEEN 70 AND 100),
    preinfusionS REAL CHECK (preinfusionS BETWEEN 0 AND 120),
    isPersonalBest INTEGER NOT NULL CHECK (isPersonalBest IN (0, 1)),
    createdAt TEXT NOT NULL,
    updatedAt TEXT NOT NULL,
    searchText TEXT NOT NULL,
    notes TEXT
  ) STRICT;
  CREATE INDEX shots_in_order ON shots (pulledAt, createdAt, id, beanId, searchText);
  CREATE INDEX shots_by_bean ON shots (beanId, pulledAt, createdAt, id, doseG);
  CREATE INDEX shots_by_machine ON shots (machineId, pulledAt) WHERE machineId IS NOT NULL;
  CREATE INDEX shots_by_grinder ON shots (grinderId, pulledAt) WHERE grinderId IS NOT NULL;
  CREATE INDEX shots_by_basket ON shots (basketId, pulledAt) WHERE basketId IS NOT NULL;
  CREATE UNIQUE INDEX one_best_per_bean ON shots (beanId) WHERE isPersonalBest = 1;

  CREATE TABLE shot_totals (block INTEGER PRIMARY KEY, totals TEXT NOT NULL) STRICT;
  CREATE TRIGGER shot_added AFTER INSERT ON shots BEGIN DELETE FROM shot_totals WHERE block = new.serial >> 11; END;
  CREATE TRIGGER shot_changed AFTER UPDATE ON shots BEGIN DELETE FROM shot_totals WHERE block = old.serial >> 11; END;
  CREATE TRIGGER shot_deleted AFTER DELETE ON shots BEGIN DELETE FROM shot_totals WHERE block = old.serial >> 11; END;

  CREATE TABLE snapshots (
    id TEXT PRIMARY KEY NOT NULL,
    createdAt TEXT NOT NULL,
    reason TEXT NOT NULL CHECK (reason IN ('before_replace', 'before_merge', 'manual')),
    filePath TEXT NOT NULL,
    counts TEXT NOT NULL
  ) STRICT;

  CREATE TABLE quarantine (
    id TEXT PRIMARY KEY NOT NULL,
    createdAt TEXT NOT NULL,
    sourceFile TEXT NOT NULL,
    entity TEXT NOT NULL,
    reason TEXT NOT NULL,
    rawJson TEXT NOT NULL
  ) STRICT;
  `,
  `
  DROP TRIGGER shot_added;
  DROP TRIGGER shot_changed;
  DROP TRIGGER shot_deleted;
  DROP TABLE shot_totals;

  UPDATE quarantine SET reason = json_array(json_object('code', 'sentence', 'text', reason));
  `,
  `
  ALTER TABLE shots ADD COLUMN pressureBar REAL CHECK (pressureBar BETWEEN 0 AND 20);
  ALTER TABLE shots ADD COLUMN grinderRpm REAL CHECK (grinderRpm BETWEEN 0 AND 5000);
  ALTER TABLE shots ADD COLUMN firstDripS REAL CHECK (firstDripS BETWEEN 0 AND 300);
  ALTER TABLE shots ADD COLUMN tdsPercent REAL CHECK (tdsPercent BETWEEN 0 AND 30);
  `,
  `
  CREATE TABLE shot_drafts (id TEXT PRIMARY KEY NOT NULL, draft TEXT NOT NULL) STRICT;
  CREATE TABLE carried_drafts (id TEXT PRIMARY KEY NOT NULL) STRICT;
  CREATE INDEX shots_by_bean_and_grinder ON shots (beanId, grinderId) WHERE grinderId IS NOT NULL;
  `,
  `
  ALTER TABLE beans ADD COLUMN frozenDate TEXT;
  ALTER TABLE beans ADD COLUMN thawedDate TEXT;
  ALTER TABLE beans ADD COLUMN price REAL CHECK (price BETWEEN 0 AND 10000000);
  ALTER TABLE beans DROP COLUMN searchText;
  UPDATE shots SET searchText = replace(replace(replace(searchText, '‘', ''''), '’', ''''), 'ʼ', '''')
  WHERE searchText GLOB '*[‘’ʼ]*';

  CREATE TABLE item_drafts (id TEXT PRIMARY KEY NOT NULL, changes TEXT NOT NULL) STRICT;

  CREATE TABLE changes (id INTEGER PRIMARY KEY AUTOINCREMENT, createdAt TEXT NOT NULL, summary TEXT NOT NULL) STRICT;
  CREATE TABLE change_steps (
    changeId INTEGER NOT NULL REFERENCES changes ON DELETE CASCADE,
    entity TEXT NOT NULL,
    edits TEXT NOT NULL
  ) STRICT;
  `,
  `
  CREATE TABLE imported (
    entity TEXT NOT NULL,
    id TEXT NOT NULL,
    localId TEXT NOT NULL,
    source TEXT NOT NULL,
    seen TEXT,
    UNIQUE (entity, id)
  ) STRICT;

  -- A quarantined row of another app's file now has the row's own id. Release 1.0.0's reasons tell those rows.
  UPDATE OR IGNORE quarantine SET id = rawJson ->> '$.id'
  WHERE entity = 'shots' AND (reason ->> '$[0].text' GLOB 'Row *' OR reason ->> '$[0].text' GLOB 'This brew*');
  `,
  `
  CREATE TABLE backed_up_shots (id TEXT PRIMARY KEY NOT NULL) STRICT;
  CREATE TABLE shots_in_no_backup (
    serial INTEGER PRIMARY KEY REFERENCES shots ON DELETE CASCADE ON UPDATE CASCADE,
    addedAtS INTEGER NOT NULL
  ) STRICT;
  INSERT INTO shots_in_no_backup SELECT serial, min(unixepoch(), coalesce(unixepoch(createdAt), 0)) FROM shots;
  CREATE TRIGGER shot_arrived AFTER INSERT ON shots WHEN new.id NOT IN backed_up_shots BEGIN
    INSERT INTO shots_in_no_backup VALUES (new.serial, unixepoch()) ON CONFLICT DO NOTHING;
  END;
  `,
  `
  CREATE TABLE events (
    id TEXT PRIMARY KEY NOT NULL,
    name TEXT NOT NULL CHECK (name <> ''),
    happenedAt TEXT NOT NULL,
    machineId TEXT REFERENCES machines ON DELETE CASCADE,
    grinderId TEXT REFERENCES grinders ON DELETE CASCADE,
    basketId TEXT REFERENCES baskets ON DELETE CASCADE,
    createdAt TEXT NOT NULL,
    updatedAt TEXT NOT NULL
  ) STRICT;
  `,
  `
  -- Long notes are searched where they are. One with other letters than ASCII's keeps its copy until it is saved again.
  UPDATE shots SET searchText = char(9) || substr(searchText, length(notes) + 1)
  WHERE length(notes) > 200 AND substr(searchText, 1, length(notes) + 1) = lower(notes) || char(10);
  `,
  `
  CREATE TABLE merged_items (
    entity TEXT NOT NULL,
    id TEXT NOT NULL,
    intoId TEXT,
    decidedAt TEXT NOT NULL,
    UNIQUE (entity, id)
  ) STRICT;
  `,
  `
  -- The means of all shots read this, a ninth of the table's size.
  CREATE INDEX shots_with_recipe ON shots (serial, doseG, yieldG, timeS);
  `,
  `
  ALTER TABLE beans ADD COLUMN fieldTimes TEXT;
  ALTER TABLE machines ADD COLUMN fieldTimes TEXT;
  ALTER TABLE grinders ADD COLUMN fieldTimes TEXT;
  ALTER TABLE baskets ADD COLUMN fieldTimes TEXT;
  ALTER TABLE shots ADD COLUMN fieldTimes TEXT;
  ALTER TABLE events ADD COLUMN fieldTimes TEXT;

  CREATE TABLE deletions (
    entity TEXT NOT NULL,
    id TEXT NOT NULL,
    decidedAt TEXT NOT NULL,
    isUndone INTEGER NOT NULL CHECK (isUndone IN (0, 1)),
    intoId TEXT,
    fieldTimes TEXT,
    UNIQUE (entity, id)
  ) STRICT;
  CREATE INDEX merges_among_deletions ON deletions (intoId) WHERE intoId IS NOT NULL;
  INSERT INTO deletions SELECT entity, id, decidedAt, intoId IS NULL, intoId, NULL FROM merged_items;
  DROP TABLE merged_items;
  DELETE FROM change_steps WHERE entity = 'merged_items';

  -- Of the shots that were deleted before, only those among the recent changes are still known.
  INSERT OR IGNORE INTO deletions
  SELECT entity, edit.value ->> '$.deleted.id' AS deletedId, createdAt, 0, NULL, NULL
  FROM change_steps JOIN changes ON changes.id = changeId, json_each(iif(json_valid(edits), edits, '[]')) AS edit
  WHERE entity = 'shots' AND deletedId NOT NULL AND deletedId NOT IN (SELECT id FROM shots);
  `,
  `
  -- Two sheets can have a row with one id, so an entry's key now includes its file.
  CREATE TABLE imported_by_file (
    entity TEXT NOT NULL,
    id TEXT NOT NULL,
    localId TEXT NOT NULL,
    source TEXT NOT NULL,
    seen TEXT,
    UNIQUE (entity, id, source)
  ) STRICT;
  INSERT INTO imported_by_file SELECT * FROM imported WHERE id NOT GLOB '*[ =]*' ORDER BY rowid;

  -- A row of our CSV had the id "id version".
  INSERT OR REPLACE INTO imported_by_file
  SELECT entity, substr(id, 1, instr(id, ' ') - 1), localId, 'ourCsv', json_set(seen, '$.version', substr(id, instr(id, ' ') + 1))
  FROM imported WHERE id GLOB '* *' ORDER BY rowid;

  -- A link between the ids of two devices had the id "A=B".
  INSERT OR REPLACE INTO imported_by_file
  SELECT entity, ends.value, localId, 'otherDevice', NULL
  FROM imported, json_each(json_array(substr(imported.id, 1, instr(imported.id, '=') - 1), substr(imported.id, instr(imported.id, '=') + 1))) AS ends
  WHERE imported.id GLOB '*=*' AND ends.value <> localId;

  DROP TABLE imported;
  ALTER TABLE imported_by_file RENAME TO imported;
  `,
  `
  CREATE TABLE uncopied_rows (tableName TEXT, key TEXT) STRICT;
  -- The row of NULLs asks for a whole copy. Until there is one, the library is copied row by row, since new shots need it.
  INSERT INTO uncopied_rows SELECT NULL, NULL
  UNION ALL SELECT 'beans', json_array(id) FROM beans
  UNION ALL SELECT 'machines', json_array(id) FROM machines
  UNION ALL SELECT 'grinders', json_array(id) FROM grinders
  UNION ALL SELECT 'baskets', json_array(id) FROM baskets;
  `,
  `
  ALTER TABLE beans ADD COLUMN recipeDoseG REAL CHECK (recipeDoseG BETWEEN 0 AND 200);
  ALTER TABLE beans ADD COLUMN recipeYieldG REAL CHECK (recipeYieldG BETWEEN 0 AND 200);
  ALTER TABLE beans ADD COLUMN recipeRatio REAL CHECK (recipeRatio BETWEEN 0 AND 30);
  ALTER TABLE beans ADD COLUMN recipeMinTimeS REAL CHECK (recipeMinTimeS BETWEEN 0 AND 300);
  ALTER TABLE beans ADD COLUMN recipeMaxTimeS REAL CHECK (recipeMaxTimeS BETWEEN 0 AND 300);
  ALTER TABLE beans ADD COLUMN recipeText TEXT;
  ALTER TABLE events ADD COLUMN repeatShots REAL CHECK (repeatShots BETWEEN 1 AND 1000000);
  ALTER TABLE events ADD COLUMN repeatDays REAL CHECK (repeatDays BETWEEN 1 AND 10000);
  `,
  `
  CREATE TABLE curves (
    id TEXT PRIMARY KEY NOT NULL,
    shotId TEXT NOT NULL REFERENCES shots (id) ON DELETE CASCADE,
    createdAt TEXT NOT NULL,
    updatedAt TEXT NOT NULL,
    fieldTimes TEXT,
    samples TEXT NOT NULL
  ) STRICT;
  CREATE INDEX curves_by_shot ON curves (shotId);
  `,
  `
  ALTER TABLE beans ADD COLUMN region TEXT;
  ALTER TABLE beans ADD COLUMN variety TEXT;
  ALTER TABLE beans ADD COLUMN flavours TEXT;
  ALTER TABLE beans ADD COLUMN link TEXT;
  ALTER TABLE beans ADD COLUMN openedDate TEXT;
  ALTER TABLE beans ADD COLUMN isDecaf INTEGER NOT NULL DEFAULT 0 CHECK (isDecaf IN (0, 1));
  ALTER TABLE beans ADD COLUMN buyAgain INTEGER NOT NULL DEFAULT 0 CHECK (buyAgain IN (0, 1));
  ALTER TABLE beans ADD COLUMN weighedG REAL CHECK (weighedG BETWEEN 0 AND 100000);
  ALTER TABLE beans ADD COLUMN weighedAt TEXT;

  CREATE TABLE portions (
    id TEXT PRIMARY KEY NOT NULL,
    beanId TEXT NOT NULL REFERENCES beans ON DELETE CASCADE,
    label TEXT,
    weightG REAL CHECK (weightG BETWEEN 0 AND 100000),
    frozenDate TEXT NOT NULL,
    thawedDate TEXT,
    isUsedUp INTEGER NOT NULL CHECK (isUsedUp IN (0, 1)),
    fromPortionId TEXT REFERENCES portions ON DELETE SET NULL DEFERRABLE INITIALLY DEFERRED,
    notes TEXT,
    createdAt TEXT NOT NULL,
    updatedAt TEXT NOT NULL,
    fieldTimes TEXT
  ) STRICT;
  CREATE INDEX portions_by_bean ON portions (beanId);
  CREATE INDEX portions_by_source ON portions (fromPortionId) WHERE fromPortionId IS NOT NULL;
  CREATE INDEX portions_in_freezer ON portions (beanId) WHERE thawedDate IS NULL AND NOT isUsedUp;

  ALTER TABLE shots ADD COLUMN portionId TEXT REFERENCES portions;
  CREATE INDEX shots_by_portion ON shots (portionId) WHERE portionId IS NOT NULL;
  `,
  `
  CREATE TABLE photos (
    id TEXT PRIMARY KEY NOT NULL,
    beanId TEXT REFERENCES beans ON DELETE CASCADE,
    shotId TEXT REFERENCES shots (id) ON DELETE CASCADE,
    sha256 TEXT NOT NULL,
    position REAL NOT NULL CHECK (position BETWEEN -1000000 AND 1000000),
    createdAt TEXT NOT NULL,
    updatedAt TEXT NOT NULL,
    fieldTimes TEXT
  ) STRICT;
  CREATE INDEX photos_by_bean ON photos (beanId) WHERE beanId NOT NULL;
  CREATE INDEX photos_by_shot ON photos (shotId) WHERE shotId NOT NULL;
  `,
  `
  CREATE TABLE tags (
    id TEXT PRIMARY KEY NOT NULL,
    name TEXT NOT NULL CHECK (name <> ''),
    type TEXT NOT NULL CHECK (type IN ('setup', 'taste')),
    archived INTEGER NOT NULL CHECK (archived IN (0, 1)),
    createdAt TEXT NOT NULL,
    updatedAt TEXT NOT NULL,
    fieldTimes TEXT
  ) STRICT;
  ALTER TABLE shots ADD COLUMN setupTagIds TEXT;
  ALTER TABLE shots ADD COLUMN tasteTagIds TEXT;
  -- With the recipe in them, these give the means of a tag's shots without the table.
  CREATE INDEX shots_by_setup_tags ON shots (setupTagIds, pulledAt, doseG, yieldG, timeS) WHERE setupTagIds NOT NULL;
  CREATE INDEX shots_by_taste_tags ON shots (tasteTagIds, pulledAt, doseG, yieldG, timeS) WHERE tasteTagIds NOT NULL;
  `,
];
