pytest_plugins = ["test.fixtures", "test.schedule_fixtures"]
